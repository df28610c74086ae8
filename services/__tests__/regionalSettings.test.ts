import { getLocales } from 'expo-localization';

import { getDeviceFormatters } from '../regionalSettings';

it('builds the formatters once for unchanged settings', () => {
  expect(getDeviceFormatters()).toBe(getDeviceFormatters());
});

it('follows a change of the region', () => {
  getDeviceFormatters();

  jest.mocked(getLocales).mockReturnValueOnce([{ languageTag: 'de-DE' }]);

  expect(getDeviceFormatters().formatNumber(1500)).toBe('1.500');
});
