import type { Feedback, HapticEvent } from '@/services/feedback/feedback';

export class FakeFeedback implements Feedback {
  readonly hapticEvents: HapticEvent[] = [];
  soundCount = 0;

  playHaptic(event: HapticEvent): void {
    this.hapticEvents.push(event);
  }

  playCompletionSound(): void {
    this.soundCount += 1;
  }
}
