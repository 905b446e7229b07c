import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './support/fixtures';
import { openScreenState, SCREEN_STATES } from './support/screenStates';

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

for (const screenState of SCREEN_STATES) {
  test(`axe finds no serious fault in ${screenState.name}`, async ({ app, page }) => {
    await openScreenState(app, screenState);

    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      expect(await listSeriousViolations(page), colorScheme).toEqual([]);
      await page.screenshot({
        path: `test-results/screenshots/${colorScheme}/${screenState.name}.png`,
      });
    }
  });
}

const CHECKED_CONTROLS = [
  { stateName: 'values-picker', role: 'checkbox', name: 'Family' },
  { stateName: 'sort', role: 'radio', name: 'Restrict' },
  { stateName: 'journal-editor', role: 'radio', name: 'Mood 4 of 5, good' },
];

for (const { stateName, role, name } of CHECKED_CONTROLS) {
  test(`the ${role} "${name}" exposes its name, role and state`, async ({ app }) => {
    await openScreenState(
      app,
      SCREEN_STATES.find((screenState) => screenState.name === stateName),
    );

    await expect(app.getControl(role, name)).toBeChecked();
  });
}

test('a day of the grid has its state in its name', async ({ app }) => {
  await app.launchApp({ day: 12 });
  await app.openTab('Program');

  await expect(app.getControl('button', /^Day 9,/)).toHaveAccessibleName('Day 9, missed');
});
