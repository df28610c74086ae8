import { Appearance, useColorScheme } from 'react-native';

import { DARK_PALETTE, LIGHT_PALETTE } from '@/theme/colors';

import { configureAppTests, launchOnboardedApp, relaunchApp } from './renderedApp';
import { getHeading } from './screenQueries';
import { chooseOption, openTab } from './userActions';

configureAppTests();

it.each([
  { option: 'System', systemScheme: 'light', palette: LIGHT_PALETTE },
  { option: 'System', systemScheme: 'dark', palette: DARK_PALETTE },
  { option: 'Light', systemScheme: 'dark', palette: LIGHT_PALETTE },
  { option: 'Dark', systemScheme: 'light', palette: DARK_PALETTE },
] as const)(
  '$option on a $systemScheme phone is $palette.scheme after a relaunch',
  async ({ option, systemScheme, palette }) => {
    jest.mocked(useColorScheme).mockReturnValue(systemScheme);
    const device = await launchOnboardedApp();
    await openTab('Settings');

    await chooseOption(option);
    await relaunchApp(device);
    await openTab('Settings');

    expect(getHeading('Settings')).toHaveStyle({ color: palette.text });
  },
);

it("passes the choice to the system's own controls", async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await launchOnboardedApp();
  await openTab('Settings');

  await chooseOption('Dark');

  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});
