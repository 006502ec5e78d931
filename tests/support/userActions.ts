import { fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { flushUpdates } from './renderApp';

type Name = string | RegExp;

const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export async function pressControl(role: string, name: Name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name: Name) {
  return pressControl('button', name);
}

export function getTab(name: string) {
  return screen.getByRole(TAB_ROLE, { name });
}

export function pressTab(name: string) {
  return pressControl(TAB_ROLE, name);
}

export async function enterText(label: Name, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

/** Opens the date field whose label starts with `label`, and confirms `date` in the picker. */
export async function chooseDate(label: string, date: string) {
  await pressButton(new RegExp(`^${label}, `));
  await enterText('YYYY-MM-DD', date);
  await pressButton('Done');
}
