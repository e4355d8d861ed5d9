import { expect, type Locator, type Page } from '@playwright/test';

export const OFFLINE_BANNER = 'Offline – controls need a connection';
export const SOCKET_URL = /socket\.io/;

export function getGroup(page: Page, name: string) {
  return page.getByRole('group', { name, exact: true });
}

export function getButton(parent: Page | Locator, name: string | RegExp) {
  return parent.getByRole('button', { name, exact: true });
}

/** Returns the topmost sheet. */
export function getSheet(page: Page) {
  return page.getByRole('dialog').last();
}

export function getTextField(page: Page, name: string) {
  return getSheet(page).getByRole('textbox', { name, exact: true });
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true }).click();
}

export function goBack(page: Page) {
  return getButton(page, 'Back').click();
}

export async function fillFields(page: Page, textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await getTextField(page, label).fill(text);
  }
}

export function selectOption(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).click();
}

/** Opens the select field `label` of the topmost sheet and chooses `option`. */
export async function fillSelectField(page: Page, label: string, option: string) {
  await getSheet(page)
    .getByRole('button', { name: `${label},` })
    .click();
  await getSheet(page).getByRole('radio', { name: option }).click();
}

export async function submitSheet(page: Page, buttonName: string) {
  await getButton(getSheet(page), buttonName).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export function saveSheet(page: Page) {
  return submitSheet(page, 'Save');
}

export async function expectRefusal(
  page: Page,
  buttonName: string,
  expectedMessage: string | RegExp,
) {
  await getButton(getSheet(page), buttonName).click();
  await expect(getSheet(page).getByText(expectedMessage)).toBeVisible();
}

/** Presses the delete button of the open form, and then that of its confirmation. */
export async function confirmDeletion(page: Page, buttonName: string) {
  await getButton(page, buttonName).click();
  await getButton(page.getByRole('dialog', { name: /^Delete/ }), buttonName).click();
}

/** Sets the page's visibility, from which react-native-web derives AppState. */
export function setVisibility(page: Page, state: 'visible' | 'hidden') {
  return page.evaluate(`
    Object.defineProperty(document, 'visibilityState', { value: '${state}', configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  `);
}
