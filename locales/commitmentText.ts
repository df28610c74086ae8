export const commitmentText = {
  notNow: 'Not now',
  promised: 'Promised {{time}}',
  promisedWhileMuted: 'Muted · Promised {{time}}',
  title: 'When, then?',
  options: {
    quarterHour: { title: '15 min', label: 'In 15 minutes' },
    hour: { title: '1 hour', label: 'In 1 hour' },
    evening: { title: 'Tonight', label: 'Tonight' },
  },
  anotherTime: 'Another time',
  pickerTitle: 'I’ll start at',
  confirm: 'I’ll start at {{time}}',
  withdraw: 'Withdraw promise',
  errors: {
    past: '{{time}} has already passed today. Pick a later time.',
    tooLate: 'That’s too late to finish a session today. Pick {{latestTime}} or earlier.',
  },
  notificationsOff: 'Notifications are off, so no nudge will remind you.',
  noTimeLeft: 'Today is almost over, so there is no later time to promise.',
  breaksDue: 'A new time breaks your {{time}} promise.',
  record: 'You kept {{keptCount}} of your last {{totalCount}} promises.',
  lastKept: 'You kept your last promise.',
  lastBroken: 'You broke your last promise.',
} as const;

export const muteText = {
  title: 'Mute nudges',
  prompt: 'Sick or away?',
  muted: 'Muted',
  end: 'Unmute',
  until: 'Muted until {{date}}',
  endDate: 'Back {{date}}',
  explanation: 'Your streak isn’t protected while nudges are muted. Timer alerts still come.',
  withdrawsCommitment: 'Muting withdraws your {{time}} promise.',
  restOfToday: 'Rest of today',
} as const;
