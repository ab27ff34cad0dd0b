import { expect, type Locator, type Page } from '@playwright/test';

export function endField(page: Page, field: 'From' | 'To'): Locator {
  return page.getByRole('button', { name: new RegExp(`^${field}:`) });
}

/** Types into one of Plan's fields, and takes the best match. */
export async function chooseEnd(page: Page, field: 'From' | 'To', text: string): Promise<void> {
  await endField(page, field).click();
  const box = page.getByRole('textbox', { name: 'Place, stop or postcode' });
  await box.fill(text);
  await box.press('Enter');
  await expect(box).toBeHidden();
}

export async function search(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Search', exact: true }).click();
}

/** A share of the way across and down the region, which the map fits to its height. */
export async function mapPoint(page: Page, across: number, down: number): Promise<{ x: number; y: number }> {
  const { width, height } = (await page.getByRole('region', { name: /^Map of the eight/ }).boundingBox())!;
  return { x: width * across, y: height * down };
}
