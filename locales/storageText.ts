export const storageText = {
  writeFailures: {
    writeFailed:
      'Your latest changes aren’t saved, and closing Ahem loses them. Your phone may be out of space.',
    newerFormat: 'Ahem needs an update. A newer version saved this month’s sessions.',
  },
  recovered: {
    settings: 'Your settings were damaged, so some may be back to their defaults.',
    goals: 'Your goal list was damaged. Ahem kept every goal it could read.',
    focus: 'Your timer and rank data was damaged. Ahem kept all it could read.',
    sessions: 'A month of your sessions was damaged. Ahem kept every one it could read.',
    statistics: 'Your totals were damaged, so Ahem recounted them from your sessions.',
    nudges: 'Your nudge history was damaged, so you may hear a line twice.',
  },
  keepRest: 'Continue with the rest',
  readFailed: {
    title: 'Can’t open your data',
    message: 'Your phone’s storage didn’t respond. Try again, or restart your phone.',
  },
  eraseUnfinished: {
    title: 'Erasing isn’t finished',
    message:
      'Your phone’s storage didn’t respond. Ahem will finish erasing your data when you try again or next open it.',
  },
  unreadableData: {
    title: 'Some data is damaged',
    message:
      'Part of your saved data can’t be read. If you continue, Ahem sets a copy of it aside and opens the rest.',
  },
  newerFormat: {
    title: 'Ahem needs an update',
    message: 'Your data was saved by a newer version of Ahem. It’s untouched. Update the app to open it.',
  },
} as const;
