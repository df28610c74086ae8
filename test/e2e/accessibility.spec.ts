import { AxeBuilder } from '@axe-core/playwright';

import { expect, openPreview, test, waitForAnimations } from './preview';
import { PROVOKED_ERROR, SCREEN_STATES, showScreenState } from './screenStates';

test.use({ allowedErrors: PROVOKED_ERROR });

async function listSeriousViolations(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await waitForAnimations(page);
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${colorScheme} ${id}: ${node.html.slice(0, 200)}`));
}

for (const [stateName, state] of Object.entries(SCREEN_STATES)) {
  test(`${stateName} has no serious axe violation`, async ({ page }) => {
    await showScreenState(page, state);

    const violations = [
      ...(await listSeriousViolations(page, 'light')),
      ...(await listSeriousViolations(page, 'dark')),
    ];

    expect(violations).toEqual([]);
  });
}

test('runs no endless animation when motion is reduced', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openPreview(page, { scenario: 'typical-history' });

  await waitForAnimations(page);

  expect(await page.evaluate(() => document.getAnimations().length)).toBe(0);
});
