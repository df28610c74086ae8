import { AccessibilityInfo, Appearance, Dimensions, Linking } from 'react-native';

import type { PreviewOptions } from './previewOptions';

/** Adds what react-native-web lacks and the phone has. */
export function installBrowserShims({ fontScale = 1, screenReader }: PreviewOptions): void {
  // A browser cannot tell, and react-native-web always answers true.
  AccessibilityInfo.isScreenReaderEnabled = async () => screenReader !== 'off';

  // A browser has no native controls to theme.
  Object.assign(Appearance, { setColorScheme() {} });

  // Safari lacks this.
  globalThis.requestIdleCallback ??= (callback) => window.setTimeout(callback);

  Object.assign(Linking, {
    openSettings: async () => console.info('A phone would open the system settings.'),
  });
  // The browser's Switch ignores `thumbColor` while it is on, and its inputs draw a second focus ring.
  // An SVG also lacks a view's layout defaults.
  const styleRules =
    'div:has(+ input[role=switch]) { background-color: white !important } input { outline: none } ' +
    'svg { position: relative; flex-shrink: 0 }';
  document.head.append(Object.assign(document.createElement('style'), { textContent: styleRules }));

  // Layouts that depend on the text size read this. The screenshot test enlarges the text itself.
  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => ({ ...getDimensions(name), fontScale });
}

/** A phone captures one view. In a browser view-shot uses html2canvas, which first copies the whole page. */
export function excludeOtherElementsFromCapture(card: Element): void {
  for (const element of document.body.querySelectorAll('*')) {
    const isNeeded = element.contains(card) || card.contains(element);
    element.toggleAttribute('data-html2canvas-ignore', !isNeeded);
  }
}
