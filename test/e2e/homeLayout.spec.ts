import type { Page } from '@playwright/test';

import { CHARACTER_IDS } from '@/domain/characters/characters';
import { getLineId } from '@/domain/characters/lines';
import { CHARACTER_SCRIPTS } from '@/locales/characters';

import { expect, openPreview, test, waitForAnimations } from './preview';

const PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 375, height: 667 }, insets: { top: 20, bottom: 0 } };
const WHOLLY = { ratio: 1 };

async function openHome(
  page: Page,
  { viewport, insets }: typeof PHONE,
  options: Record<string, string> = {},
) {
  await page.setViewportSize(viewport);
  const devToolsSession = await page.context().newCDPSession(page);
  await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await openPreview(page, { scenario: 'typical-history', ...options });
  await waitForAnimations(page);
}

function listButtonBounds(page: Page) {
  return page
    .locator('[role=button], [role=tab]')
    .evaluateAll((buttons) => buttons.map((button) => button.getBoundingClientRect().toJSON()));
}

/** A failed banner is requested again on resume. */
function setAdFailure(page: Page, isFailing: boolean) {
  return page.evaluate((value) => {
    devControls.setFailure('ad', value);
    devControls.setNow('2027-02-10T15:01:00.000Z');
  }, isFailing);
}

/** Scrolls Home to its end, and returns the distance. */
function scrollToEnd(page: Page) {
  return page.getByTestId('character-line').evaluate((line) => {
    let scrollView = line;
    while (getComputedStyle(scrollView).overflowY !== 'auto') scrollView = scrollView.parentElement!;
    scrollView.scrollTop = scrollView.scrollHeight;
    return scrollView.scrollTop;
  });
}

function updateRecord(page: Page, key: string, changes: object) {
  return page.evaluate(
    async (update) => {
      const record = JSON.parse((await devControls.storage.getItem(update.key))!);
      Object.assign(record.data, update.changes);
      await devControls.storage.setItem(update.key, JSON.stringify(record));
    },
    { key, changes },
  );
}

test.describe('the ad at 390 × 844', () => {
  test('is wholly visible without scrolling', async ({ page }) => {
    await openHome(page, PHONE);

    await expect(page.getByTestId('ad-slot')).toBeInViewport(WHOLLY);
    await expect(page.getByText('Sample banner')).toBeInViewport(WHOLLY);
  });

  test('moves no button when it loads', async ({ page }) => {
    await openHome(page, PHONE, { fail: 'ad' });
    const buttonBounds = await listButtonBounds(page);

    await setAdFailure(page, false);

    await expect(page.getByTestId('ad-slot')).toBeVisible();
    expect(await listButtonBounds(page)).toEqual(buttonBounds);
  });

  test('moves no button when it fails', async ({ page }) => {
    await openHome(page, PHONE);
    const buttonBounds = await listButtonBounds(page);

    await setAdFailure(page, true);

    await expect(page.getByTestId('ad-slot')).toBeHidden();
    expect(await listButtonBounds(page)).toEqual(buttonBounds);
  });

  for (const size of [
    { width: '40px', height: '900px' },
    { width: '2000px', height: '10px' },
  ]) {
    test(`moves and covers no button with a banner of ${size.width} × ${size.height}`, async ({ page }) => {
      await openHome(page, PHONE);
      const buttonBounds = await listButtonBounds(page);

      await page
        .getByText('Sample banner')
        .evaluate((label, style) => void Object.assign(label.parentElement!.style, style), size);

      expect(await listButtonBounds(page)).toEqual(buttonBounds);
      await expect(page.getByTestId('ad-slot')).toHaveCSS('overflow', 'hidden');
    });
  }
});

for (const characterId of CHARACTER_IDS) {
  test(`Home fits at 390 × 844 with the longest line of ${characterId}`, async ({ page }) => {
    const { nudges, moments } = CHARACTER_SCRIPTS[characterId];
    const [longestText, ...otherTexts] = [...nudges.any, ...nudges.morning].sort(
      (first, second) => second.length - first.length,
    );
    await openHome(page, PHONE, { scenario: 'onboarded' });
    await updateRecord(page, 'ahem:settings', { characterId });
    await updateRecord(page, 'ahem:nudges', {
      shownLineIds: [...otherTexts, ...moments.goalPending].map(getLineId),
    });

    await openPreview(page);

    await expect(page.getByTestId('character-line')).toHaveText(longestText!);
    await expect(page.getByTestId('ad-slot')).toBeVisible();
    expect(await scrollToEnd(page)).toBe(0);
  });
}

test("the line, the streak, today's cell and Start now are visible at 375 × 667", async ({ page }) => {
  await openHome(page, SMALL_PHONE);

  await expect(page.getByTestId('character-line')).toBeInViewport(WHOLLY);
  await expect(page.getByTestId('current-streak')).toBeInViewport(WHOLLY);
  await expect(page.getByRole('button', { name: /^Last 12 weeks/ })).toBeInViewport(WHOLLY);
  await expect(page.getByRole('button', { name: 'Start now', exact: true })).toBeInViewport(WHOLLY);
});

test('the status bar stays covered while Home scrolls', async ({ page }) => {
  await openHome(page, SMALL_PHONE, { permission: 'denied' });

  expect(await scrollToEnd(page)).toBeGreaterThan(0);

  const cover = page.getByTestId('status-bar-cover');
  await expect(cover).toHaveCSS('background-color', /^rgb\(/);
  expect(await cover.boundingBox()).toEqual({ x: 0, y: 0, width: 375, height: 20 });
});
