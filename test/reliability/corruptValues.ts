import { buildGoal, buildStreakSessions } from '@/test/support/builders';
import { launchOnboardedDevice, type TestDevice } from '@/test/support/testDevice';

export const MONTH_KEY = 'ahem:sessions:2027-02';
export const goals = [buildGoal(), buildGoal({ id: 'taxes', title: 'Tax return' })];
export const sessions = buildStreakSessions('2027-02-09', 14);

/** Leaves nothing of `data`. */
export function truncateEnvelope(rawValue: string) {
  return rawValue.slice(0, 22);
}

export function editData(edit: (data: any) => unknown) {
  return (rawValue: string) => {
    const json = JSON.parse(rawValue);
    edit(json.data);
    return JSON.stringify(json);
  };
}

export async function relaunchWithCorruptValue(key: string, transformValue: (rawValue: string) => string) {
  const device = await launchOnboardedDevice({ goals, sessions, settings: { characterId: 'boss' } });
  await device.kill();
  const corruptValue = transformValue(device.getStoredValues()[key]!);
  await device.services.storage.setItem(key, corruptValue);
  const storedValues = device.getStoredValues();
  await device.launch();
  return { device, corruptValue, storedValues };
}

export function listRecoveryValues(device: TestDevice) {
  return Object.entries(device.getStoredValues())
    .filter(([key]) => key.startsWith('ahem:recovery:'))
    .map(([, value]) => value);
}
