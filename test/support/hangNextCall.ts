import type { Services } from '@/services/services';

import type { TestDevice } from './testDevice';

type ServiceName = 'storage' | 'notifier' | 'widgetBridge' | 'lockScreenTimer' | 'cardExporter';

/** Such as `notifier.schedule`. */
export type CallName = { [Name in ServiceName]: `${Name}.${keyof Services[Name] & string}` }[ServiceName];

/** Makes the next call of that name do nothing and never settle. */
export function hangNextCall(device: TestDevice, callName: CallName): jest.SpyInstance {
  const [serviceName, methodName] = callName.split('.');
  const service: any = device.services[serviceName as ServiceName];
  return jest.spyOn(service, methodName!).mockImplementationOnce(() => new Promise(() => {}));
}
