import { expect, openPreview, openTab, pressButton, pressControl, test } from './preview';

test.beforeEach(async ({ page }) => {
  await openPreview(page, { scenario: 'ten-years' });
  await openTab(page, 'Stats');
});

test('opens the year grid on today', async ({ page }) => {
  await expect(page.getByRole('button', { name: /^Wednesday, February 10, 2027/ })).toBeInViewport({
    ratio: 0.9,
  });
});

test('scrolls the grid to a chosen year', async ({ page }) => {
  await pressControl(page.getByRole('radio', { name: '2018' }));

  await expect(page.getByRole('button', { name: /^Monday, December 31, 2018/ })).toBeInViewport({
    ratio: 0.9,
  });
});

test('scrolls the grid when Next day leaves the visible weeks', async ({ page }) => {
  await pressControl(page.getByRole('radio', { name: '2022' }));

  await pressButton(page, 'Next day');

  await expect(page.getByRole('button', { name: /^Sunday, January 1, 2023/ })).toBeInViewport({ ratio: 0.9 });
});

test('selects the touched day without a screen reader', async ({ page }) => {
  await openPreview(page, { screenReader: 'off' });
  await openTab(page, 'Stats');
  const january = page.getByTestId('month-2027-01');
  const step = (await january.boundingBox()).height / 7;

  await january.click({ position: { x: 1.5 * step, y: 2.5 * step } });

  await expect(page.getByRole('heading', { name: 'Tue, Jan 12' })).toBeVisible();
});

test.describe('after a scroll to last spring', () => {
  test.beforeEach(async ({ page }) => {
    await openPreview(page, { screenReader: 'off' });
    await openTab(page, 'Stats');
    await page.getByTestId('year-grid').hover();
    await page.mouse.wheel(-1000, 0);
    await expect(page.getByTestId('month-2026-04')).toBeInViewport();
  });

  test('returns to today with the Today button', async ({ page }) => {
    await pressButton(page, 'Today');

    await expect(page.getByTestId('month-2027-02')).toBeInViewport({ ratio: 1 });
  });

  test("opens on today from Home's grid", async ({ page }) => {
    await page.getByText('Time by goal').scrollIntoViewIfNeeded();
    await openTab(page, 'Home');

    await pressButton(page, /^Last 12 weeks/);

    await expect(page.getByTestId('month-2027-02')).toBeInViewport({ ratio: 1 });
  });
});

for (const [date, label] of [
  ['2027-02-06', 'Feb'],
  ['2027-03-02', 'Mar'],
] as const) {
  test(`shows the whole month label on ${date}`, async ({ page }) => {
    await openPreview(page, { screenReader: 'off', now: `${date}T15:00:00.000Z` });

    await openTab(page, 'Stats');

    await expect(page.getByTestId('year-grid').getByText(label)).toBeInViewport({ ratio: 1 });
  });
}

test("brings a tapped bar's day into view", async ({ page }) => {
  await page.getByTestId('week-total').evaluate((element) => element.scrollIntoView());

  await pressButton(page, /^Mon, Feb 8:/);

  await expect(page.getByRole('heading', { name: 'Mon, Feb 8' })).toBeInViewport();
});
