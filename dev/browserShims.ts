import { Dimensions, Linking, TextInput } from 'react-native';

/** Adds what react-native-web lacks and the phone has. */
export function installBrowserShims(fontScale = 1): void {
  // BottomSheetTextInput calls this on blur.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
  Object.assign(Linking, {
    openSettings: async () => console.info('A phone would open the system settings.'),
  });
  // The browser's Switch ignores `thumbColor` while it is on, and its inputs draw a second focus ring.
  const styleRules =
    'div:has(+ input[role=switch]) { background-color: white !important } input { outline: none }';
  document.head.append(Object.assign(document.createElement('style'), { textContent: styleRules }));
  // In a browser gesture-handler's Pressable fires only for the role `button` or with this attribute.
  for (const eventName of ['pointerdown', 'focusin']) {
    const markRadio = ({ target }: Event): void =>
      (target as Element).closest('[role=radio]')?.setAttribute('rnghtext', '');
    document.addEventListener(eventName, markRadio, { capture: true });
  }
  // Layouts that depend on the text size read this. The screenshot test enlarges the text itself.
  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => ({ ...getDimensions(name), fontScale });
}
