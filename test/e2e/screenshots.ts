import { enlargeText } from './enlargeText';
import { test, waitForAnimations } from './preview';
import { PROVOKED_ERROR, SCREEN_STATES, showScreenState } from './screenStates';

const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 }, fontScale: 1 };

const DEVICES = {
  '320x568': SMALL_PHONE,
  '375x667': { ...SMALL_PHONE, viewport: { width: 375, height: 667 } },
  '390x844': { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 }, fontScale: 1 },
  '430x932': { viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 }, fontScale: 1 },
  '320x568-large-text': { ...SMALL_PHONE, fontScale: 2 },
};

for (const [deviceName, { viewport, insets, fontScale }] of Object.entries(DEVICES)) {
  test.describe(deviceName, () => {
    test.use({ viewport, deviceScaleFactor: 2, allowedErrors: PROVOKED_ERROR });

    for (const [stateName, state] of Object.entries(SCREEN_STATES)) {
      test(stateName, async ({ page, context }) => {
        const devToolsSession = await context.newCDPSession(page);
        await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
        await showScreenState(page, state, { fontScale: String(fontScale) });
        await waitForAnimations(page);
        if (fontScale > 1) await enlargeText(page);

        for (const colorScheme of ['light', 'dark'] as const) {
          await page.emulateMedia({ colorScheme });
          await waitForAnimations(page);
          await page.screenshot({ path: `output/screenshots/${deviceName}/${colorScheme}/${stateName}.png` });
        }
      });
    }
  });
}
