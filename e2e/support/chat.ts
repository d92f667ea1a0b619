import type { Locator } from '@playwright/test';
import type { Phone } from './phone.ts';

/** Opens the conversation whose row starts with `name`, and waits for its composer. */
export async function openChat(phone: Phone, name: string): Promise<void> {
  await phone.openTab('Messages');
  await phone.pressButton(new RegExp(`^${name}`));
  await phone.getField('Write a message').waitFor();
}

export async function sendMessage(phone: Phone, body: string): Promise<void> {
  await phone.getField('Write a message').fill(body);
  await phone.pressButton('Send');
}

/** Locates the mounted messages, newest first. */
export function getBubbles(phone: Phone): Locator {
  return phone.page.getByTestId('message-bubble');
}
