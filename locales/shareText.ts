export const shareText = {
  title: 'Your card',
  privacy: 'Your goals are never on the card.',
  description:
    'Progress card: {{rank}}, {{focusedDays}}, current streak {{currentStreak}}, best streak {{bestStreak}}',
  share: 'Share',
  save: 'Save image',
  openSettings: 'Open Settings',
  outcomes: {
    saved: 'Saved to your photos.',
    denied: 'Ahem isn’t allowed to add photos. Allow it in Settings, or use Share.',
    captureFailed: 'Ahem couldn’t create the image. Please try again.',
    shareFailed: 'The share sheet didn’t open. Please try again.',
    saveFailed: 'Ahem couldn’t save the image. Check your free space and try again.',
  },
} as const;
