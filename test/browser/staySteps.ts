import { expect, type Page } from '@playwright/test';
import { getButton, openTab } from './commonSteps';

export function getStayRows(page: Page) {
  return page.getByRole('button', { name: / (Booked|Checked in|Checked out|Cancelled) / });
}

export async function openStay(page: Page, surname = 'Test') {
  await openTab(page, 'Stays');
  await getStayRows(page).filter({ hasText: surname }).click();
  await expect(getButton(page, 'Copy booking code')).toBeVisible();
}
