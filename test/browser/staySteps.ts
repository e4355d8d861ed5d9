import { expect, type Page } from '@playwright/test';
import { openTab } from './guestActions';
import { getButton, getSheet } from './propertySteps';

export function getStayRows(page: Page) {
  return page.getByRole('button', { name: / (Booked|Checked in|Checked out|Cancelled) / });
}

export async function openStay(page: Page, surname = 'Test') {
  await openTab(page, 'Stays');
  await getStayRows(page).filter({ hasText: surname }).click();
  await expect(getButton(page, 'Copy booking code')).toBeVisible();
}

/** Opens the select field `label` of the topmost sheet and chooses `option`. */
export async function chooseOption(page: Page, label: string, option: string) {
  await getSheet(page)
    .getByRole('button', { name: `${label},` })
    .click();
  await getSheet(page).getByRole('radio', { name: option }).click();
}

export async function submitSheet(page: Page, buttonName: string) {
  await getButton(getSheet(page), buttonName).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function expectRefusal(
  page: Page,
  buttonName: string,
  expectedMessage: string | RegExp,
) {
  await getButton(getSheet(page), buttonName).click();
  await expect(getSheet(page).getByText(expectedMessage)).toBeVisible();
}
