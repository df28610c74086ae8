import { STATISTICS_RECORD } from '../persistence/recordDefinitions';

function isAccepted(dayStats: unknown) {
  return STATISTICS_RECORD.schema.try({ ...STATISTICS_RECORD.defaultData, dayStats }).ok;
}

it.each([{}, { '2028-02-29': { minutes: 25, sessions: 1 } }])('accepts the day statistics %j', (dayStats) => {
  expect(isAccepted(dayStats)).toBe(true);
});

it.each([
  ['no value', undefined],
  ['null', null],
  ['a list', []],
  ['a date that does not exist', { '2027-02-29': { minutes: 25, sessions: 1 } }],
  ['a null day', { '2027-02-10': null }],
  ['a missing count', { '2027-02-10': { minutes: 25 } }],
  ['a count in a string', { '2027-02-10': { minutes: '25', sessions: 1 } }],
  ['a fractional count', { '2027-02-10': { minutes: 25, sessions: 1.5 } }],
])('rejects day statistics with %s', (_, dayStats) => {
  expect(isAccepted(dayStats)).toBe(false);
});
