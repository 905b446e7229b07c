import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './support/fixtures';
import { openScene, SCENES } from './support/scenes';

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

for (const scene of SCENES) {
  test(`axe finds no serious fault in ${scene.name}`, async ({ app, page }) => {
    await openScene(app, scene);

    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      expect(await listSeriousViolations(page), colorScheme).toEqual([]);
      await page.screenshot({ path: `test-results/screenshots/${colorScheme}/${scene.name}.png` });
    }
  });
}

const CHECKED_CONTROLS = [
  { sceneName: 'values-picker', role: 'checkbox', name: 'Family' },
  { sceneName: 'sort', role: 'radio', name: 'Restrict' },
  { sceneName: 'journal-editor', role: 'radio', name: 'Mood 4 of 5, good' },
];

for (const { sceneName, role, name } of CHECKED_CONTROLS) {
  test(`the ${role} "${name}" exposes its name, role and state`, async ({ app }) => {
    await openScene(
      app,
      SCENES.find((scene) => scene.name === sceneName),
    );

    await expect(app.getControl(role, name)).toBeChecked();
  });
}

test('a day of the grid has its state in its name', async ({ app }) => {
  await app.launch({ day: 12 });
  await app.openTab('Program');

  await expect(app.getControl('button', /^Day 9,/)).toHaveAccessibleName('Day 9, missed');
});
