import { launchOnboardedApp } from './renderedApp';
import { pressButton } from './userActions';

export async function launchAtCommitmentSheet(options?: Parameters<typeof launchOnboardedApp>[0]) {
  const device = await launchOnboardedApp(options);
  await pressButton('Not now');
  return device;
}

export async function launchWithEveningCommitment() {
  const device = await launchAtCommitmentSheet();
  await pressButton('Tonight');
  await pressButton(/^I’ll start at/);
  return device;
}
