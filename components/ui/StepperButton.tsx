import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { RoundButton, type RoundButtonProps } from './RoundButton';

export const REPEAT_INTERVAL_MS = 120;

/** Repeats `onPress` while it is held, until it is released or disabled. */
export function StepperButton(props: Omit<RoundButtonProps, 'onHoldChange'>): ReactElement {
  const [isHeld, setIsHeld] = useState(false);
  // The interval can fire between the render that disables the button and the effect's cleanup.
  const repeatPress = useEffectEvent(() => {
    if (!props.isDisabled) props.onPress();
  });
  if (isHeld && props.isDisabled) setIsHeld(false);

  useEffect(() => {
    if (!isHeld) return;
    repeatPress();
    const intervalId = setInterval(() => repeatPress(), REPEAT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isHeld]);

  return <RoundButton {...props} onHoldChange={setIsHeld} />;
}
