import { screen, userEvent } from '@testing-library/react-native';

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
