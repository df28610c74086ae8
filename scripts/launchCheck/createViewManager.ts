import { createStub } from './createStub';

export const WINDOW = { x: 0, y: 0, width: 390, height: 844, scale: 3, fontScale: 1 };

type EventHandler = (instanceHandle: object | undefined, eventName: string, event: object) => void;

export interface ViewManager {
  /** The stand-in for React Native's native renderer. */
  nativeRenderer: object;
  hasControl(label: string): boolean;
  /** Activates the newest control with `label` as a screen reader does, and forgets that control. */
  pressControl(label: string): void;
}

/** Records the labelled views that React creates. It computes no layout. */
export function createViewManager(): ViewManager {
  const instanceHandlesByLabel = new Map<string, object>();
  let dispatchEvent: EventHandler;

  function createNode(
    _tag: number,
    name: string,
    _rootTag: number,
    props: { accessibilityLabel?: string } | null,
    instanceHandle: object,
  ): object {
    if (props?.accessibilityLabel) instanceHandlesByLabel.set(props.accessibilityLabel, instanceHandle);
    // This view renders its children only after the event.
    if (name === 'RNCSafeAreaProvider') {
      const event = { frame: WINDOW, insets: { top: 0, right: 0, bottom: 0, left: 0 } };
      setTimeout(() => dispatchEvent(instanceHandle, 'topInsetsChange', event));
    }
    return createStub();
  }

  return {
    nativeRenderer: createStub({
      createNode,
      registerEventHandler: (handler: EventHandler) => (dispatchEvent = handler),
    }),
    hasControl: (label) => instanceHandlesByLabel.has(label),
    pressControl(label) {
      dispatchEvent(instanceHandlesByLabel.get(label), 'topClick', {});
      instanceHandlesByLabel.delete(label);
    },
  };
}
