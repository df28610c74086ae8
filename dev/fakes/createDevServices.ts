import { Platform, type View } from 'react-native';

import { captureCardImage } from '@/services/cardExporter/captureCardImage';
import { createDeviceFeedback } from '@/services/feedback/deviceFeedback';
import type { Feedback } from '@/services/feedback/feedback';
import { deviceLifecycle } from '@/services/lifecycle/deviceLifecycle';
import type { Services } from '@/services/services';
import { createFakeServices, type FakeServices } from '@/test/fakes/createFakeServices';
import { FakeCardExporter } from '@/test/fakes/fakeCardExporter';

import { excludeOtherElementsFromCapture } from '../browserShims';
import { devStorage } from './devStorage';
import { failureStore, isFailing } from './failures';
import { SampleAdBanner } from './SampleAdBanner';
import { TypedTimePicker } from './TypedTimePicker';

export type DevServices = Omit<FakeServices, 'storage' | 'feedback'> & Services;

/** A browser logs an error for sound or vibration before the first tap. */
function createGuardedFeedback(): Feedback {
  const feedback = createDeviceFeedback();
  const isAllowed = (): boolean => navigator.userActivation?.hasBeenActive ?? true;
  return {
    playHaptic: (event) => isAllowed() && feedback.playHaptic(event),
    playCompletionSound: () => isAllowed() && feedback.playCompletionSound(),
  };
}

function captureCard(card: View): Promise<string> {
  if (Platform.OS === 'web') excludeOtherElementsFromCapture(card as unknown as Element);
  return captureCardImage(card);
}

export function createDevServices(now: Date, timeZone: string): DevServices {
  const services = {
    ...createFakeServices(now, timeZone),
    storage: devStorage,
    feedback: createGuardedFeedback(),
    cardExporter: new FakeCardExporter(captureCard),
    AdBanner: SampleAdBanner,
    TimePicker: TypedTimePicker,
  };
  deviceLifecycle.subscribe(() => services.lifecycle.setForeground(deviceLifecycle.isForeground()));
  services.notifier.shouldFail = () => isFailing('schedule');
  failureStore.subscribe(() => {
    services.widgetBridge.shouldFail = isFailing('widgets');
    services.lockScreenTimer.shouldFail = isFailing('lockScreen');
    services.cardExporter.shouldFailCapture = isFailing('cardCapture');
    services.cardExporter.shouldFailExport = isFailing('cardExport');
    services.cardExporter.isPhotoPermissionDenied = isFailing('photoPermission');
  });
  return services;
}
