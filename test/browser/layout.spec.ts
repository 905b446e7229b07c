import { expect, test } from './support/fixtures';
import { doubleTextSize, listClippedTexts, listUndersizedControls } from './support/layoutChecks';
import { openScreenState, SCREEN_STATES } from './support/screenStates';

test.describe('at 320×568, with text at 100 % and 200 %', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  for (const screenState of SCREEN_STATES) {
    test(`${screenState.name} fits the screen`, async ({ app, page }) => {
      await openScreenState(app, screenState);
      expect(await page.evaluate(listUndersizedControls)).toEqual([]);
      expect(await page.evaluate(listClippedTexts)).toEqual([]);

      await page.evaluate(doubleTextSize);
      await expect.poll(() => page.evaluate(listClippedTexts)).toEqual([]);
    });
  }
});

test.describe('at 375×667, with the height that a keyboard leaves', () => {
  const REDUCED_VIEWPORT = { width: 375, height: 667 - 260 };
  test.use({ viewport: { width: 375, height: 667 } });

  test('a 40-line entry scrolls inside its field, above Save', async ({ app, page }) => {
    await app.launchApp({ day: 9 });
    await app.pressButtons('Write');
    await page.setViewportSize(REDUCED_VIEWPORT);
    const field = app.getControl('textbox', 'Your entry');

    await field.pressSequentially('a\n'.repeat(40));

    await expect(field).toBeInViewport({ ratio: 1 });
    await expect(app.getControl('button', 'Save')).toBeInViewport({ ratio: 1 });
  });

  test('the third review answer moves into view when the keyboard opens', async ({ app, page }) => {
    await app.launchApp({ day: 14 });
    await app.pressButtons('Review');
    const field = app.getControl('textbox', 'What one thing will you change?');
    await field.click();

    await page.setViewportSize(REDUCED_VIEWPORT);

    await expect(field).toBeInViewport({ ratio: 1 });
    await expect(app.getControl('button', 'Save')).toBeInViewport({ ratio: 1 });
  });
});
