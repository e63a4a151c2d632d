import type { Page } from '@playwright/test';
import { getFixturePath } from '@sootline/test-support';
import type { FixtureName } from '@sootline/test-support';

/** A sheet renders after its screen, so `last` picks the sheet's button when both have the name. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export async function fillFields(page: Page, textByLabel: Record<string, string>): Promise<void> {
  for (const [name, text] of Object.entries(textByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
}

export async function pickFiles(
  page: Page,
  buttonName: string | RegExp,
  names: FixtureName[],
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(names.map(getFixturePath));
}

export async function addPhotos(page: Page, names: FixtureName[]): Promise<void> {
  await pressButton(page, 'Add a photo');
  await pickFiles(page, 'Choose from gallery', names);
}
