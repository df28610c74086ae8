import type { Page } from '@playwright/test';

import { en } from '@/locales/en';

import { enlargeText } from './enlargeText';
import { startSession, test, waitForAnimations } from './preview';
import { PROVOKED_ERROR, SCREEN_STATES, showScreenState } from './screenStates';
import { centerScrollTarget, defineState, pickCharacter } from './screenSteps';

const DEVICES = {
  '320x568': { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  '375x667': { viewport: { width: 375, height: 667 }, insets: { top: 20, bottom: 0 } },
  '390x844': { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  '430x932': { viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } },
  '1024x768': { viewport: { width: 1024, height: 768 }, insets: { top: 24, bottom: 20 } },
};
const PHONE_NAMES = ['320x568', '375x667', '390x844', '430x932'];
const WIDE_STATE_PATTERN = /-typical$|^(onboarding-2-character|timer-running|completion|celebration)$/;
const RANK_SCENARIOS = { 'rank-0': 'onboarded', 'rank-6': 'one-year' };

/** With reduced motion no sheet slides, so a resize needs only its layout passes. */
const LAYOUT_DELAY_MS = 150;

test.use({
  allowedErrors: PROVOKED_ERROR,
  deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
  contextOptions: { reducedMotion: 'reduce' },
});

/** Returns a function that applies a device's viewport and safe area insets to `page`. */
async function createDeviceEmulator(page: Page) {
  const devToolsSession = await page.context().newCDPSession(page);
  return async (deviceName: string) => {
    const { viewport, insets } = DEVICES[deviceName];
    await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize(viewport);
  };
}

/** Playwright scrolls a sheet's clipped containers to reach a control, which a finger cannot do. */
function resetClippedContainers(page: Page) {
  return page.evaluate(() => {
    for (const element of document.querySelectorAll('div')) {
      if (element.scrollTop > 0 && getComputedStyle(element).overflowY === 'hidden') element.scrollTop = 0;
    }
  });
}

/** Captures the current color scheme first, which saves a render of the whole screen. */
async function captureColorSchemes(page: Page, directoryName: string, fileName: string) {
  await centerScrollTarget(page);
  await resetClippedContainers(page);
  const isDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  for (const colorScheme of isDark ? (['dark', 'light'] as const) : (['light', 'dark'] as const)) {
    await page.emulateMedia({ colorScheme });
    await waitForAnimations(page, 50);
    await page.evaluate(() => Promise.allSettled(Array.from(document.images, (image) => image.decode())));
    await page.screenshot({ path: `output/screenshots/${directoryName}/${colorScheme}/${fileName}.png` });
  }
}

test.describe('sizes', () => {
  for (const [stateName, state] of Object.entries(SCREEN_STATES)) {
    test(stateName, async ({ page }) => {
      const emulateDevice = await createDeviceEmulator(page);
      await emulateDevice('320x568');
      await showScreenState(page, state);

      for (const deviceName of WIDE_STATE_PATTERN.test(stateName) ? Object.keys(DEVICES) : PHONE_NAMES) {
        await emulateDevice(deviceName);
        await waitForAnimations(page, LAYOUT_DELAY_MS);
        await captureColorSchemes(page, deviceName, stateName);
      }
    });
  }
});

test.describe('large-text', () => {
  for (const [stateName, state] of Object.entries(SCREEN_STATES)) {
    test(stateName, async ({ page }) => {
      const emulateDevice = await createDeviceEmulator(page);
      await emulateDevice('320x568');
      await showScreenState(page, state, { fontScale: '2' });
      await waitForAnimations(page, LAYOUT_DELAY_MS);
      await enlargeText(page);
      await waitForAnimations(page, LAYOUT_DELAY_MS);
      await captureColorSchemes(page, '320x568-large-text', stateName);
    });
  }
});

test.describe('characters', () => {
  for (const [characterId, characterName] of Object.entries(en.characters)) {
    for (const [rankName, scenario] of Object.entries(RANK_SCENARIOS)) {
      test(`${characterId}-${rankName}`, async ({ page }) => {
        const emulateDevice = await createDeviceEmulator(page);
        await emulateDevice('390x844');
        await showScreenState(page, defineState(scenario, pickCharacter(characterName)));
        await captureColorSchemes(page, 'characters', `${characterId}-${rankName}-home`);
        await startSession(page);
        await captureColorSchemes(page, 'characters', `${characterId}-${rankName}-timer`);
      });
    }
  }
});
