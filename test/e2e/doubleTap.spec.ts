import { enlargeText } from './enlargeText';
import {
  completeSession,
  expect,
  openPreview,
  openTab,
  pressButton,
  startBreak,
  startSession,
  test,
  typeText,
  waitForAnimations,
} from './preview';

/**
 * Taps the button's coordinates twice. The page's clock is paused and moved by exactly `gapMs` between the
 * taps, so the load of the machine cannot change the gap.
 */
async function tapTwice(page, name, gapMs, afterFirstTap = async () => {}) {
  const button = page.getByRole('button', { name, exact: true }).last();
  await button.waitFor();
  await waitForAnimations(page);
  await button.hover();
  const { x, y, width, height } = await button.boundingBox();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 30_000);

  await page.mouse.click(x + width / 2, y + height / 2);
  await page.clock.runFor(gapMs);
  await afterFirstTap();
  await page.mouse.click(x + width / 2, y + height / 2);

  await page.clock.runFor(1000);
  await page.clock.resume();
}

async function openFirstStep(page) {
  await openPreview(page, { scenario: 'first-launch' });
  await typeText(page, 'Goal', 'Study for exam');
}

test.beforeEach(({ page }) => page.clock.install());

for (const gapMs of [60, 200, 400]) {
  test.describe(`two taps ${gapMs} ms apart`, () => {
    test('on Start leave a running timer', async ({ page }) => {
      await openPreview(page, { scenario: 'onboarded' });
      await pressButton(page, 'Start now');
      await pressButton(page, '25 minutes');

      await tapTwice(page, 'Start', gapMs);

      await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
      await expect(page.getByRole('dialog')).toHaveCount(0);
    });

    for (const { screenName, buttonName, showScreen } of [
      { screenName: 'Home', buttonName: 'Just 5 min', showScreen: async () => {} },
      { screenName: 'the completion screen', buttonName: 'Another 25 minutes', showScreen: completeSession },
      { screenName: 'a break', buttonName: 'Another 25 minutes', showScreen: startBreak },
    ]) {
      test(`on ${buttonName} of ${screenName} leave a running timer`, async ({ page }) => {
        await openPreview(page, { scenario: 'onboarded' });
        await showScreen(page);

        await tapTwice(page, buttonName, gapMs);

        await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
        await expect(page.getByRole('dialog')).toHaveCount(0);
      });
    }

    test('on 5 min break leave a running break', async ({ page }) => {
      await openPreview(page, { scenario: 'onboarded' });
      await completeSession(page);

      await tapTwice(page, '5 min break', gapMs);

      await expect(page.getByRole('heading', { name: 'On a break' })).toBeVisible();
    });

    test('on Go Home of a break show Home', async ({ page }) => {
      await openPreview(page, { scenario: 'onboarded' });
      await startBreak(page);

      await tapTwice(page, 'Go Home', gapMs);

      await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Home');
    });

    test('on Next of onboarding step 1 show step 2', async ({ page }) => {
      await openFirstStep(page);

      await tapTwice(page, 'Next', gapMs);

      await expect(page.getByRole('progressbar', { name: 'Step 2 of 4' })).toBeVisible();
    });

    test('on Next of onboarding step 3 show step 4', async ({ page }) => {
      await openFirstStep(page);
      await pressButton(page, 'Next');
      await pressButton(page, 'Next');

      await tapTwice(page, 'Next', gapMs);

      await expect(page.getByRole('progressbar', { name: 'Step 4 of 4' })).toBeVisible();
    });

    test('on Continue at a new rank show the Celebration', async ({ page }) => {
      await openPreview(page, { scenario: 'before-new-rank' });
      await completeSession(page);

      await tapTwice(page, 'Continue', gapMs);

      await expect(page.getByRole('heading', { name: 'Three-Day Quitter' })).toBeVisible();
      await expect(page.getByRole('button', { name: 'Share card' })).toBeVisible();
    });

    test('on Continue show Home', async ({ page }) => {
      await openPreview(page, { scenario: 'onboarded' });
      await completeSession(page);

      await tapTwice(page, 'Continue', gapMs);

      await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Home');
    });

    test('on Start now open the setup sheet on the active goal', async ({ page }) => {
      await openPreview(page, { scenario: 'typical-history', fail: 'ad' });

      await tapTwice(page, 'Start now', gapMs);

      await expect(page.getByRole('radio', { checked: true })).toHaveAccessibleName('Study for exam');
    });

    test('on Add in the goal dialog leave the new goal active', async ({ page }) => {
      await openPreview(page, { scenario: 'many-goals' });
      await openTab(page, 'Goals');
      await pressButton(page, 'Add goal');
      await typeText(page, 'Goal', 'Call the dentist');

      await tapTwice(page, 'Add', gapMs);

      await expect(page.getByRole('radio', { checked: true })).toHaveAccessibleName(/^Call the dentist/);
    });

    test('on Give up at 200% text on 375 × 667 show the dialog', async ({ page }) => {
      await page.setViewportSize({ width: 375, height: 667 });
      await openPreview(page, { scenario: 'onboarded', fontScale: '2' });
      await startSession(page);
      await enlargeText(page);

      await tapTwice(page, 'Give up', gapMs, () => enlargeText(page));

      await expect(page.getByRole('heading', { name: 'Give up?' })).toBeVisible();
    });
  });
}
