import { getGridLevel } from '../grid';

it.each([
  [0, 0],
  [1, 1],
  [24, 1],
  [25, 2],
  [59, 2],
  [60, 3],
  [119, 3],
  [120, 4],
  [1440, 4],
])('shades %i minutes as level %i', (minutes, expectedLevel) => {
  expect(getGridLevel(minutes)).toBe(expectedLevel);
});
