import { expect, openPreview, pressButton, test } from './preview';

// On a phone, the keyboard resizes a sheet's container in the same way.
for (const reducedMotion of ['reduce', 'no-preference']) {
  test.describe(`with the motion preference ${reducedMotion}`, () => {
    test.use({ contextOptions: { reducedMotion } });

    async function resizeOpenSheet(page, initialViewport, finalViewport) {
      await page.setViewportSize(initialViewport);
      await openPreview(page, { scenario: 'typical-history' });
      await pressButton(page, 'Start now');
      await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 1 });
      await page.setViewportSize(finalViewport);
    }

    const getStartButton = (page) => page.getByRole('button', { name: 'Start', exact: true });
    const getStartButtonTop = async (page) => (await getStartButton(page).boundingBox()).y;

    test('a sheet stays open at the bottom of a window that grows', async ({ page }) => {
      await resizeOpenSheet(page, { width: 320, height: 568 }, { width: 390, height: 844 });

      await expect.poll(() => getStartButtonTop(page)).toBeGreaterThan(750);
      await pressButton(page, 'Start');
      await expect(page.getByTestId('countdown')).toBeVisible();
    });

    test('a sheet moves to the top of a window that becomes shorter than it', async ({ page }) => {
      await resizeOpenSheet(page, { width: 390, height: 844 }, { width: 390, height: 400 });

      await expect(page.getByRole('heading', { name: 'How long?' })).toBeInViewport({ ratio: 1 });
    });
  });
}
