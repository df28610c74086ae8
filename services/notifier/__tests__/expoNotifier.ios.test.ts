import { File } from 'expo-file-system';

import { MOODS } from '@/domain/characters/characters';
import { readPortraitName } from '@/test/integration/portraitFiles';

import { createExpoNotifier } from '../expoNotifier';
import { device } from './expoNotificationsMock';
import { COMPLETION_ALERT, NUDGE, registerDeviceHooks } from './fixtures';

jest.mock('expo-notifications', () => jest.requireActual('./expoNotificationsMock'));

registerDeviceHooks();

it('cannot show the prompt again after one denial', async () => {
  device.permission = 'deniedOnce';

  expect(await createExpoNotifier().getPermission()).toBe('denied');
});

it('schedules a fireAt within the current second, which truncation would make a past date', async () => {
  const notifier = createExpoNotifier();
  const request = { ...COMPLETION_ALERT, fireAt: '2027-02-10T15:00:00.400Z' };

  await notifier.schedule(request);

  expect(await notifier.listPending()).toEqual([request]);
});

describe('the portrait', () => {
  async function scheduleAndGetAttachmentUrl(request) {
    await createExpoNotifier().schedule(request);
    return device.pending.get(request.id).request.content.attachments?.[0].url;
  }

  it.each(MOODS)('shows the mood %s', async (mood) => {
    expect(readPortraitName(await scheduleAndGetAttachmentUrl({ ...NUDGE, mood }))).toBe(`boss-${mood}.png`);
  });

  it('is a separate file for each request, because iOS moves it', async () => {
    const firstUrl = await scheduleAndGetAttachmentUrl(NUDGE);

    expect(await scheduleAndGetAttachmentUrl({ ...NUDGE, id: 'other-nudge' })).not.toBe(firstUrl);
  });

  it('is left out when it cannot be copied', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(File.prototype, 'copy').mockRejectedValue(new Error('No space left on device'));

    expect(await scheduleAndGetAttachmentUrl(NUDGE)).toBeUndefined();
  });
});
