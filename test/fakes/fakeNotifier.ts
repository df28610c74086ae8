import type { NotificationKind } from '@/domain/nudges/notificationPlan';
import type { Clock } from '@/services/clock/clock';
import type {
  NotificationPermission,
  NotificationRequest,
  NotificationResponse,
  Notifier,
} from '@/services/notifier/notifier';

type ResponseListener = (response: NotificationResponse) => void;

/** An in-memory `Notifier` for tests and the dev entry. */
export class FakeNotifier implements Notifier {
  permission: NotificationPermission = 'undetermined';
  /** What `requestPermission` turns an undetermined permission into. */
  promptResult: 'granted' | 'denied' = 'granted';
  /** `schedule` rejects each request for which this returns true. */
  shouldFail: (request: NotificationRequest) => boolean = () => false;
  blockedKinds: NotificationKind[] = [];
  scheduleCallCount = 0;
  settingsOpenCount = 0;
  delivered: NotificationRequest[] = [];

  private readonly clock: Clock;
  private readonly pendingById = new Map<string, NotificationRequest>();
  private readonly listeners = new Set<ResponseListener>();
  private lastResponse: NotificationResponse | null = null;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async listBlockedKinds(): Promise<NotificationKind[]> {
    return this.blockedKinds;
  }

  async requestPermission(): Promise<'granted' | 'denied'> {
    if (this.permission === 'undetermined') this.permission = this.promptResult;
    return this.permission;
  }

  async openSystemSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }

  async schedule(request: NotificationRequest): Promise<void> {
    this.scheduleCallCount += 1;
    if (this.shouldFail(request)) throw new Error(`FakeNotifier.shouldFail rejected request ${request.id}`);
    if (this.permission !== 'granted' || Date.parse(request.fireAt) <= this.clock.getNow().getTime()) return;
    this.pendingById.set(request.id, { ...request });
  }

  async present(request: Omit<NotificationRequest, 'fireAt'>): Promise<void> {
    if (this.permission !== 'granted') return;
    this.deliver({ ...request, fireAt: this.clock.getNow().toISOString() });
  }

  async cancel(id: string): Promise<void> {
    this.pendingById.delete(id);
  }

  async cancelAll(): Promise<void> {
    this.pendingById.clear();
    this.delivered = [];
  }

  /** Sorted by `fireAt`. */
  async listPending(): Promise<NotificationRequest[]> {
    return this.sortPending();
  }

  async dismissDelivered(kind: NotificationKind): Promise<void> {
    this.delivered = this.delivered.filter((request) => request.kind !== kind);
  }

  subscribeToResponses(listener: ResponseListener): () => void {
    this.listeners.add(listener);
    if (this.lastResponse) listener(this.lastResponse);
    return () => {
      this.listeners.delete(listener);
    };
  }

  /** Moves the requests that are due at `time` to `delivered` and returns them. Does not move the clock. */
  advanceTo(time: Date): NotificationRequest[] {
    const dueRequests = this.sortPending().filter(({ fireAt }) => Date.parse(fireAt) <= time.getTime());
    for (const request of dueRequests) {
      this.pendingById.delete(request.id);
      this.deliver(request);
    }
    return dueRequests;
  }

  /**
   * Taps a notification, which removes it from `delivered`. Each later subscriber receives the response
   * again, as on a cold start and as on Android after process death.
   */
  respond(request: NotificationRequest, action: NotificationResponse['action']): void {
    const response = {
      id: `${request.id}@${request.fireAt}`,
      kind: request.kind,
      deliveredAt: request.fireAt,
      action,
    };
    this.removeDelivered(request.id);
    this.lastResponse = response;
    for (const listener of [...this.listeners]) listener(response);
  }

  private sortPending(): NotificationRequest[] {
    return Array.from(this.pendingById.values(), (request) => ({ ...request })).sort(
      (first, second) => Date.parse(first.fireAt) - Date.parse(second.fireAt),
    );
  }

  private deliver(request: NotificationRequest): void {
    this.removeDelivered(request.id);
    this.delivered = [...this.delivered, request];
  }

  private removeDelivered(id: string): void {
    this.delivered = this.delivered.filter((request) => request.id !== id);
  }
}
