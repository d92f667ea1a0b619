import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the button named `name`, presses it and flushes the updates that follow. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

/** Waits for the field labelled `label`, replaces its text and flushes the form's validation. */
export async function enterText(label: string | RegExp, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
