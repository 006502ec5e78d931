import { fireEvent, render, screen } from 'expo-router/testing-library';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';

import { LanguageProvider, resolveLanguage } from '@/i18n';
import { ServicesContext } from '@/services';
import { createTheme, ThemeContext } from '@/theme';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { IosDatePicker } from './IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

async function openPicker({ languageCode = 'en', scheme = 'light', ...overrides } = {}) {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  const language = resolveLanguage([languageCode]);
  render(
    <ServicesContext value={createFakeServices({}).services}>
      <GestureHandlerRootView>
        <LanguageProvider language={language}>
          <ThemeContext value={createTheme(scheme, language.script)}>
            <PaperProvider>
              <IosDatePicker
                title="Date of birth"
                value="2018-05-01"
                {...callbacks}
                {...overrides}
              />
            </PaperProvider>
          </ThemeContext>
        </LanguageProvider>
      </GestureHandlerRootView>
    </ServicesContext>,
  );
  await screen.findByText('Date of birth');
  return { ...callbacks, picker: screen.UNSAFE_getByType('DateTimePicker') };
}

it('confirms the initial date when nothing was selected', async () => {
  const { onConfirm } = await openPicker();
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(onConfirm.mock.calls).toEqual([['2018-05-01']]);
});

it('confirms the local date of the selection', async () => {
  const { onConfirm, picker } = await openPicker();
  fireEvent(picker, 'valueChange', {}, new Date(2018, 7, 3, 0, 5));
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(onConfirm.mock.calls).toEqual([['2018-08-03']]);
});

it('discards the selection on Cancel', async () => {
  const { onConfirm, onCancel, picker } = await openPicker();
  fireEvent(picker, 'valueChange', {}, new Date(2018, 7, 3));
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

it("follows the app's language and theme", async () => {
  const { picker } = await openPicker({ languageCode: 'hi', scheme: 'dark' });
  expect(picker.props).toMatchObject({ locale: 'hi-IN', themeVariant: 'dark' });
});

it('shows wheels for a date far from the value', async () => {
  const { picker } = await openPicker({ startsWithYear: true });
  expect(picker.props.display).toBe('spinner');
});
