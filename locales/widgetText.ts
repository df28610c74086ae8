export const widgetText = {
  picker: {
    streak: { name: 'Streak', description: 'Your streak, and whether today is done.' },
    grid: { name: 'Streak and grid', description: 'Your streak and your last 5 weeks.' },
    allFamilies: { name: 'Streak', description: 'Your streak, your grid, and whether today is done.' },
  },
  setup: { headline: 'Ahem.', status: 'Tap to set a goal', inline: 'Ahem. Set a goal' },
  streak: '{{number}}-day streak',
  noStreak: 'No streak',
  status: {
    pending: 'Not yet today',
    atRisk: 'Streak at risk',
    running: 'Session\n{{startTime}}–{{endTime}}',
    done: 'Done today',
  },
  inline: {
    pending: '{{days}} · not yet today',
    atRisk: '{{days}} · at risk',
    running: '{{days}} · until {{endTime}}',
    done: '{{days}} · done today',
  },
  accessibility: {
    setup: 'Ahem. Open the app to set a goal.',
    pending: '{{streak}}. Not yet today.',
    atRisk: '{{streak}} at risk. Not yet today.',
    running: '{{streak}}. Session from {{startTime}} to {{endTime}}.',
    done: '{{streak}}. Done today.',
    withGrid: '{{summary}} {{focusedDays}} in the last 5 weeks.',
  },
  liveActivity: {
    running: { title: 'Focusing', detail: 'Until {{endTime}}' },
    paused: { title: 'Paused', detail: 'Tap to get back to it' },
    break: { title: 'On a break' },
    breakOver: { title: 'Break’s over', detail: '{{minutes}} of rest' },
    finished: { title: 'Session done', detail: '{{minutes}} focused', value: 'Done' },
  },
} as const;
