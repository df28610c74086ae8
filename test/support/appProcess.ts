import type { Services } from '@/services/services';
import { type AppStore, createAppStore } from '@/store/createAppStore';

export interface ServiceCall {
  /** Such as `notifier.schedule`. */
  name: string;
  argument: unknown;
}

/** Keeps the time, which `jest.clearAllTimers` resets. */
export function clearTimers(): void {
  const nowMs = jest.now();
  jest.clearAllTimers();
  jest.setSystemTime(nowMs);
}

/** One run of the app. After `kill`, none of its service calls takes effect or returns. */
export class AppProcess {
  readonly store: AppStore;
  readonly calls: ServiceCall[] = [];
  isAlive = true;
  /** The process is killed when it attempts a write, or the removal of a key, while this is 0. */
  writeBudget = Infinity;
  private readonly disconnect: () => void;

  constructor(services: Services) {
    const storage = this.guardService('storage', services.storage);
    const setItem = (key: string, value: string) => {
      this.consumeWrite();
      return storage.setItem(key, value);
    };
    const multiRemove = async (keys: readonly string[]) => {
      for (const key of keys) {
        this.consumeWrite();
        await storage.multiRemove([key]);
      }
    };
    this.store = createAppStore({
      ...services,
      storage: { getAllKeys: storage.getAllKeys, getItem: storage.getItem, setItem, multiRemove },
      notifier: this.guardService('notifier', services.notifier),
      widgetBridge: this.guardService('widgetBridge', services.widgetBridge),
      lockScreenTimer: this.guardService('lockScreenTimer', services.lockScreenTimer),
      feedback: this.guardService('feedback', services.feedback),
      cardExporter: this.guardService('cardExporter', services.cardExporter),
    });
    this.disconnect = this.store.connect();
  }

  kill(): void {
    if (!this.isAlive) return;
    this.isAlive = false;
    this.disconnect();
    clearTimers();
  }

  private consumeWrite(): void {
    if (this.writeBudget === 0) this.kill();
    this.writeBudget -= 1;
  }

  private guardService<Service extends object>(serviceName: string, service: Service): Service {
    return new Proxy(service, {
      get:
        (target: any, methodName: string) =>
        (...parameters: unknown[]) => {
          if (!this.isAlive) return new Promise(() => {});
          this.calls.push({ name: `${serviceName}.${methodName}`, argument: parameters[0] });
          return target[methodName](...parameters);
        },
    });
  }
}
