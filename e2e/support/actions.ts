import jsQR from 'jsqr';
import { PNG } from 'pngjs';

/** Screens that lie under the current one stay in the page, so text is matched only where visible. */
export function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

export function fillField(page, name, value) {
  return page.getByLabel(name, { exact: true }).filter({ visible: true }).fill(value);
}

/** Opens a date or time field and picks `value`, which is `YYYY-MM-DD` or `HH:mm`. */
export async function pickDateTime(page, label, value) {
  await pressButton(page, new RegExp(`^${label}:`));
  await fillField(page, 'Stub picker', value);
  await pressButton(page, 'OK');
}

export async function signIn(page, email, password) {
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
  await pressButton(page, 'Sign in');
}

/** Passes `text` to the active camera. */
export async function scanCode(page, text) {
  await pressButton(page, 'Simulate a scan');
  await fillField(page, 'Stub scanner', text);
  await page.keyboard.press('Enter');
}

/** Decodes the QR code from the pixels of the image whose accessible name is `name`. */
export async function decodeQrCode(page, name = 'Clock-in code') {
  const { data, width, height } = PNG.sync.read(await page.getByRole('img', { name }).screenshot());
  return jsQR(new Uint8ClampedArray(data), width, height).data;
}
