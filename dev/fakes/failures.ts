import { createStore } from 'zustand/vanilla';

export const FAILURE_NAMES = [
  'storageRead',
  'storageWrite',
  'schedule',
  'widgets',
  'lockScreen',
  'ad',
  'cardCapture',
  'cardExport',
  'photoPermission',
  'render',
] as const;

export type FailureName = (typeof FAILURE_NAMES)[number];

/** The fakes that currently fail. */
export const failureStore = createStore<Partial<Record<FailureName, boolean>>>(() => ({}));

export function isFailing(name: FailureName): boolean {
  return failureStore.getState()[name] === true;
}

export function setFailure(name: FailureName, shouldFail: boolean): void {
  failureStore.setState({ [name]: shouldFail });
}
