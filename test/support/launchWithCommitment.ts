import { parseLocalTime } from './builders';
import { launchOnboardedDevice } from './testDevice';

/** At 10:00 on 02-10, promises `time` of that date. */
export async function launchWithCommitment(
  time = '20:00',
  options?: Parameters<typeof launchOnboardedDevice>[0],
) {
  const device = await launchOnboardedDevice(options);
  device.actions.makeCommitment(parseLocalTime(`2027-02-10 ${time}`));
  await device.flushTasks();
  return device;
}
