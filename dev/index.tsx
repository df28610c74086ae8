import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createDeviceClock } from '@/services/clock/deviceClock';

import { installBrowserShims } from './browserShims';
import { createDevControls } from './controls/devControls';
import { DevRoot } from './DevRoot';
import { createDevServices } from './fakes/createDevServices';
import { readPreviewOptions } from './previewOptions';

const options = readPreviewOptions();
const services = createDevServices(
  options.now ?? new Date(),
  options.timeZone ?? createDeviceClock().getTimeZone(),
);

if (Platform.OS === 'web') installBrowserShims(options);
globalThis.devControls = createDevControls(services);
registerRootComponent(() => <DevRoot services={services} options={options} />);
