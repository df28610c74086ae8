import type { Lifecycle } from '@/services/lifecycle/lifecycle';

export class FakeLifecycle implements Lifecycle {
  private isActive = true;
  private readonly listeners = new Set<() => void>();

  isForeground(): boolean {
    return this.isActive;
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setForeground(isActive: boolean): void {
    this.isActive = isActive;
    this.listeners.forEach((listener) => listener());
  }
}
