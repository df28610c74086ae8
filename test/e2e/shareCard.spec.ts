import { writeFile } from 'node:fs/promises';

import { en } from '@/locales/en';

import { expect, openPreview, openTab, pressButton, test } from './preview';
import { pickCharacter, selectOption } from './screenSteps';

async function captureCard(page, kind, { characterName = 'Default', fontScale = '1' } = {}) {
  await openPreview(page, { scenario: 'setbacks', fontScale });
  if (characterName !== 'Default') {
    for (const step of pickCharacter(characterName)) await step(page);
  }
  await openTab(page, 'Stats');
  await pressButton(page, 'Share card');
  await selectOption(kind)(page);
  await pressButton(page, 'Share');
  const dataUri = await page.waitForFunction(() => devControls.listSharedImages()[0]);
  return Buffer.from((await dataUri.jsonValue()).split(',')[1], 'base64');
}

test.use({ deviceScaleFactor: 3 });

for (const kind of ['Progress', 'Weekly review']) {
  for (const characterName of Object.values(en.characters)) {
    test(`shares ${kind} with ${characterName} as a PNG of 1080 × 1350 pixels`, async ({
      page,
    }, testInfo) => {
      const png = await captureCard(page, kind, { characterName });

      await writeFile(testInfo.outputPath('card.png'), png);
      const header = {
        format: png.toString('ascii', 1, 4),
        width: png.readUInt32BE(16),
        height: png.readUInt32BE(20),
      };
      expect(header).toEqual({ format: 'PNG', width: 1080, height: 1350 });
    });
  }

  test(`shares the same ${kind} image in the dark theme at 200% text size`, async ({ page }) => {
    const expectedPng = await captureCard(page, kind);
    await page.emulateMedia({ colorScheme: 'dark' });

    const png = await captureCard(page, kind, { fontScale: '2' });

    expect(png.equals(expectedPng)).toBe(true);
  });
}
