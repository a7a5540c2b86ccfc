import { type ReactNode, useEffect, useState } from 'react';

import { Action, type ActionProps } from '../ui/Action';

const ARMING_MS = 400;

/** Wakes after a moment, so that the second tap of a double tap cannot confirm what nobody has read. */
export function ConfirmAction(props: Pick<ActionProps, 'label' | 'onPress'>): ReactNode {
  const [armed, setArmed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setArmed(true), ARMING_MS);
    return () => clearTimeout(timer);
  }, []);
  return <Action {...props} look="filled" disabled={!armed} />;
}
