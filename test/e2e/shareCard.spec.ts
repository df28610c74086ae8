import { writeFile } from 'node:fs/promises';

import { enlargeText } from './enlargeText';
import { expect, openPreview, openTab, pressButton, test, waitForAnimations } from './preview';

async function captureCard(page, options = {}) {
  await openPreview(page, { scenario: 'typical-history', ...options });
  await openTab(page, 'Stats');
  await pressButton(page, 'Share card');
  await waitForAnimations(page);
  if (options.fontScale) await enlargeText(page);
  await pressButton(page, 'Share');
  const dataUri = await page.waitForFunction(() => devControls.listSharedImages()[0]);
  return Buffer.from((await dataUri.jsonValue()).split(',')[1], 'base64');
}

test.use({ deviceScaleFactor: 3 });

test('shares a PNG of 1080 × 1350 pixels', async ({ page }, testInfo) => {
  const png = await captureCard(page);

  await writeFile(testInfo.outputPath('card.png'), png);
  const header = {
    format: png.toString('ascii', 1, 4),
    width: png.readUInt32BE(16),
    height: png.readUInt32BE(20),
  };
  expect(header).toEqual({ format: 'PNG', width: 1080, height: 1350 });
});

test('shares the same image in the dark theme at 200% text size', async ({ page }) => {
  const expectedPng = await captureCard(page);
  await page.emulateMedia({ colorScheme: 'dark' });

  const png = await captureCard(page, { fontScale: '2' });

  expect(png.equals(expectedPng)).toBe(true);
});
