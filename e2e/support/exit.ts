import type { Phone } from './phone.ts';

/** Opens the exit screen from Points, chooses one brand per unit and shows the exit code. */
export async function chooseGifts(phone: Phone, brandNames: string[]): Promise<void> {
  await phone.openTab('Points');
  await phone.pressButton('Choose gifts and leave');
  await selectBrands(phone, brandNames);
  await phone.pressButton('Show exit code');
}

export async function selectBrands(phone: Phone, brandNames: string[]): Promise<void> {
  for (const [unitIndex, name] of brandNames.entries()) {
    await phone.page.getByRole('radiogroup').nth(unitIndex).getByRole('radio', { name }).click();
  }
}

/** Reads the exit code from the seeker's screen and shows it to the staff's exit scanner. */
export async function scanExitCode(staffPhone: Phone, seekerPhone: Phone): Promise<void> {
  await staffPhone.openTab('Exit');
  await staffPhone.getText("Point the camera at the attendee's exit code").waitFor();
  await staffPhone.scanCode((await seekerPhone.readQrCode()).text);
}

/** Opens the manual exit of the sample seeker from the Attendees tab. */
export async function openManualExit(staffPhone: Phone): Promise<void> {
  await staffPhone.openTab('Attendees');
  await staffPhone.getText('Haruka Mizuno').click();
  await staffPhone.pressButton('Record exit');
}
