import { screen, userEvent } from '@testing-library/react-native';
import type { Dayjs } from 'dayjs';

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function selectOption(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

export async function toggleSwitch(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('switch', { name }));
}

export async function toggleCheckbox(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('checkbox', { name }));
}

/** Replaces the text of the input named `label`. */
export async function fillField(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** Opens the picker of the button `name`, and confirms `date`. */
export async function pickDateTime(name: string | RegExp, date: Dayjs) {
  await pressButton(name);
  await fillField('Date and time', date.format('YYYY-MM-DDTHH:mm'));
  await pressButton('Done');
}
