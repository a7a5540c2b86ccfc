import { type ReactNode, useEffect, useState } from 'react';

import type { ReadOutcome } from '../../modbus/client';
import type { Device } from '../../types/model';
import { planFacts, planWarnings } from '../../values/describeWrite';
import type { WritePlan } from '../../values/writePlan';
import { Action } from '../shared/Action';
import { Banner } from '../shared/Banner';
import { Facts } from '../shared/Facts';
import { Sheet } from '../shared/Sheet';

interface Props {
  device: Device;
  plan: WritePlan;
  present: ReadOutcome | null;
  onConfirm(): void;
  onCancel(): void;
}

/** The second tap of a double tap on Review must not confirm what nobody has read. */
const ARMING_MS = 400;

export function WriteConfirmation({ device, plan, present, onConfirm, onCancel }: Props): ReactNode {
  const [armed, setArmed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setArmed(true), ARMING_MS);
    return () => clearTimeout(timer);
  }, []);

  const actions = (
    <>
      <Action look="filled" label="Confirm write" disabled={!armed} onPress={onConfirm} />
      <Action label="Cancel" onPress={onCancel} />
    </>
  );
  return (
    <Sheet title="Send this write?" onDismiss={onCancel} actions={actions}>
      {planWarnings(plan).map((warning) => (
        <Banner key={warning} tone="notice" message={warning} />
      ))}
      <Facts facts={planFacts(device, plan, present)} />
    </Sheet>
  );
}
