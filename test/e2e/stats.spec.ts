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
