export const notificationText = {
  quickStartAction: 'Start 5 min',
  resumeAction: 'Resume',
  // Android lists these in the app's notification settings.
  channels: {
    nudge: {
      name: 'Nudges',
      silentName: 'Nudges (sound off)',
      description: 'Your character reminding you to start, until you have focused that day.',
    },
    completion: {
      name: 'Session finished',
      silentName: 'Session finished (sound off)',
      description: 'The alert at the end of a focus session.',
    },
    break: {
      name: 'Break over',
      silentName: 'Break over (sound off)',
      description: 'The alert at the end of a break.',
    },
    timer: {
      name: 'Current session',
      description: 'Counts down your session or break on the lock screen.',
    },
  },
  // The running text stays true after the end time, in case the user has blocked the alert that replaces it.
  timer: {
    runningTitle: 'Focus until {{endTime}}',
    runningBody: '{{duration}} session. Tap to open Ahem.',
    breakTitle: 'Break until {{endTime}}',
    breakBody: '{{duration}} break. Tap to open Ahem.',
    pausedTitle: 'Session paused',
    pausedBody: '{{duration}} left. Tap to get back to it.',
  },
} as const;
