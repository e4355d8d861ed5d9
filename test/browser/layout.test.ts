import type { Locator, Page } from '@playwright/test';
import { getButton, getGroup, goBack, openTab, selectOption, submitSheet } from './commonSteps';
import { expect, signIn, test } from './fixtures';
import { openStay } from './staySteps';

/** Doubles the text as a browser's text zoom does, which leaves `fontScale` at 1. */
function doubleTextSize(page: Page) {
  return page.locator('[dir="auto"], input').evaluateAll((elements) => {
    const fontSizes = elements.map((element) => parseFloat(getComputedStyle(element).fontSize));
    elements.forEach(({ style }, index) => {
      style.fontSize = `${2 * fontSizes[index]!}px`;
      style.lineHeight = '1.3';
    });
  });
}

async function expectUnclippedInputs(page: Page) {
  const inputs = page.locator('input[type="date"], input[type="time"]');
  await expect(inputs).toHaveCount(2);
  const clippedWidths = await inputs.evaluateAll((elements) =>
    elements.map((input: HTMLElement) => {
      const unconstrainedInput = document.body.appendChild(input.cloneNode() as HTMLElement);
      const clippedWidth = Math.max(0, unconstrainedInput.offsetWidth - input.offsetWidth);
      unconstrainedInput.remove();
      return clippedWidth;
    }),
  );
  expect(clippedWidths).toEqual([0, 0]);
}

/** Returns the words inside `container` that span more than one line. */
function findBrokenWords(container: Locator) {
  return container.evaluate((element) => {
    const brokenWords: string[] = [];
    const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      for (const { 0: word, index } of walker.currentNode.textContent!.matchAll(/\p{L}+/gu)) {
        const range = new Range();
        range.setStart(walker.currentNode, index);
        range.setEnd(walker.currentNode, index + word.length);
        if (range.getClientRects().length > 1) brokenWords.push(word);
      }
    }
    return brokenWords;
  });
}

for (const width of [320, 390]) {
  test.describe(`at width=${width}`, () => {
    test.use({ viewport: { width, height: 844 }, locale: 'en-US' });

    test('clips no time input in a two-column form', async ({ page, system, hotel }) => {
      await signIn(page, system, hotel.staff.user.email);
      await getButton(page, 'Settings').click();
      await getButton(page, /^Hotel settings/).click();
      await expectUnclippedInputs(page);
      await submitSheet(page, 'Close');
      await goBack(page);

      await openTab(page, 'Areas');
      await getButton(page, 'New area').click();
      await getButton(page, /^Monday/).click();
      await expectUnclippedInputs(page);
    });

    test('fits doubled text in the counts and the access check', async ({
      page,
      system,
      hotel,
      guest,
    }) => {
      await signIn(page, system, hotel.staff.user.email);
      await openStay(page, guest.stay.surname);
      await selectOption(page, 'Another time');
      await doubleTextSize(page);
      await expectUnclippedInputs(page);

      await goBack(page);
      await openTab(page, 'Dashboard');
      for (const name of [/^Departures/, /^Failed commands/]) {
        expect(await findBrokenWords(getButton(page, name))).toEqual([]);
      }
    });

    test("breaks no word of a tile's doubled text", async ({ page, system, guest }) => {
      await signIn(page, system, guest.user.email);
      await openTab(page, 'Room');
      await expect(page.getByRole('switch', { name: 'Ceiling' })).toBeEnabled();
      await doubleTextSize(page);
      for (const name of ['Ceiling', 'Bedside', 'Air conditioning', 'Window']) {
        expect(await findBrokenWords(getGroup(page, name))).toEqual([]);
      }
    });
  });
}
