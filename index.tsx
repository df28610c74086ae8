import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { Platform } from 'react-native';

import { App } from '@/app/App';
import { RemoteAdBanner } from '@/components/ad/RemoteAdBanner';
import { AndroidTimePicker, IosTimePicker } from '@/components/settings/NativeTimePicker';
import { deviceCardExporter } from '@/services/cardExporter/deviceCardExporter';
import { createDeviceClock } from '@/services/clock/deviceClock';
import { deviceLifecycle } from '@/services/lifecycle/deviceLifecycle';
import { createExpoNotifier } from '@/services/notifier/expoNotifier';
import { loadFeedback, loadLockScreenTimer, loadWidgetBridge } from '@/services/platformModules';
import type { Services } from '@/services/services';
import { readWidgetTimeline } from '@/store/readWidgetTimeline';

const clock = createDeviceClock();

const services: Services = {
  clock,
  lifecycle: deviceLifecycle,
  storage: AsyncStorage,
  notifier: createExpoNotifier(),
  widgetBridge: loadWidgetBridge(clock, () => readWidgetTimeline(AsyncStorage, clock)),
  lockScreenTimer: loadLockScreenTimer(),
  feedback: loadFeedback(),
  cardExporter: deviceCardExporter,
  AdBanner: (props) => <RemoteAdBanner {...props} adUrl={process.env.EXPO_PUBLIC_AD_URL} />,
  TimePicker: Platform.OS === 'android' ? AndroidTimePicker : IosTimePicker,
};

void SplashScreen.preventAutoHideAsync();
registerRootComponent(() => <App services={services} />);
