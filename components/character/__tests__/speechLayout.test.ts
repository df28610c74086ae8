import { getBalancedWidth, getSpeechVariant } from '../speechLayout';

const TWO_ROW_LINE = 'Ahem. You know exactly what I’m here about.';
const LONG_LINE = 'The person who promised 8:00 PM sounded so keen. Are they home?';

it('gives a line of one row the whole width', () => {
  expect(getBalancedWidth('Start. Now.', 332, 18)).toBe(332);
});

it('narrows a line that would leave one word on its second row', () => {
  expect(getBalancedWidth(TWO_ROW_LINE, 332, 18)).toBe(235);
});

it('gives large text the whole width', () => {
  expect(getBalancedWidth(TWO_ROW_LINE, 332, 36)).toBe(332);
});

it.each([
  [332, 'subheading'],
  [262, 'smallHeading'],
])('at a width of %i sets a long line as %s', (maxWidth, expectedVariant) => {
  expect(getSpeechVariant(LONG_LINE, maxWidth)).toBe(expectedVariant);
});
