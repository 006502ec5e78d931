import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { LanguageProvider, LANGUAGES } from '@/i18n';

import { AndroidDatePicker } from './AndroidDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function createPicker(overrides) {
  return (
    <LanguageProvider language={LANGUAGES[0]}>
      <AndroidDatePicker title="Date of birth" value="2018-05-01" {...overrides} />
    </LanguageProvider>
  );
}

function openPicker(overrides = {}) {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  const view = render(createPicker({ ...callbacks, ...overrides }));
  return { ...callbacks, ...view, dialog: DateTimePickerAndroid.open.mock.lastCall[0] };
}

beforeEach(() => jest.clearAllMocks());

it('opens the dialog at local noon of the value', () => {
  const { dialog } = openPicker({ maximumDate: '2027-01-10', startsWithYear: true });
  expect(dialog).toMatchObject({
    value: new Date(2018, 4, 1, 12),
    maximumDate: new Date(2027, 0, 10, 12),
    startOnYearSelection: true,
  });
});

it('confirms the local date of the selection', () => {
  const { dialog, onConfirm } = openPicker();
  dialog.onValueChange({}, new Date(2018, 7, 3, 0, 5));
  expect(onConfirm.mock.calls).toEqual([['2018-08-03']]);
});

it.each(['onDismiss', 'onError'])('cancels after %s', (callbackName) => {
  const { dialog, onCancel } = openPicker();
  dialog[callbackName]();
  expect(onCancel).toHaveBeenCalledTimes(1);
});

it('keeps the same dialog when its parent renders again', () => {
  const { rerender } = openPicker();
  rerender(createPicker({ onConfirm: jest.fn(), onCancel: jest.fn() }));
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it('reports to the latest callback', () => {
  const { dialog, rerender } = openPicker();
  const onCancel = jest.fn();
  rerender(createPicker({ onCancel }));
  dialog.onDismiss();
  expect(onCancel).toHaveBeenCalledTimes(1);
});

it('closes the dialog without a callback when unmounted', () => {
  const { dialog, onCancel, unmount } = openPicker();
  unmount();
  dialog.onDismiss();
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  expect(onCancel).not.toHaveBeenCalled();
});
