import { notificationText } from './notificationText';
import { widgetText } from './widgetText';

export const en = {
  app: { name: 'Ahem', tagline: 'The timer that talks back' },
  characters: {
    default: 'Default',
    tsundere: 'Tsundere',
    sergeant: 'Drill Sergeant',
    boss: 'Cold Boss',
    sister: 'Blunt Big Sister',
    ceo: 'Successful CEO',
  },
  units: {
    days_one: '{{number}} day',
    days_other: '{{number}} days',
    minutes_one: '{{number}} minute',
    minutes_other: '{{number}} minutes',
    shortMinutes: '{{number}} min',
    sessions_one: '{{number}} session',
    sessions_other: '{{number}} sessions',
    focusedDays_one: '{{number}} focused day',
    focusedDays_other: '{{number}} focused days',
    hours: '{{hours}} h',
    hoursAndMinutes: '{{hours}} h {{minutes}} min',
  },
  ad: { label: 'Ad' },
  notifications: notificationText,
  widgets: widgetText,
} as const;
