import type { ReactNode } from 'react';

import type { ReadOutcome } from '../../modbus/client/client';
import type { Connection } from '../../types/model';
import { planFacts, planWarnings } from '../../values/writes/describeWrite';
import type { WritePlan } from '../../values/writes/writePlan';
import { ConfirmAction } from '../dialogs/ConfirmAction';
import { Sheet } from '../dialogs/Sheet';
import { Action } from '../ui/Action';
import { Banner } from '../ui/Banner';
import { Facts } from '../ui/Facts';
import { LinkBanner } from './LinkBanner';

interface Props {
  connection: Connection;
  plan: WritePlan;
  present: ReadOutcome | null;
  notice?: ReactNode;
  /** Options, between the facts and the buttons. */
  children?: ReactNode;
  onRetry(): void;
  onConfirm(): void;
  onCancel(): void;
}

export function WriteConfirmation({
  connection,
  plan,
  present,
  notice,
  children,
  onRetry,
  onConfirm,
  onCancel,
}: Props): ReactNode {
  // The buttons scroll with the facts, so that no screen shows Confirm with the value out of sight.
  return (
    <Sheet title="Send this write?" onDismiss={onCancel}>
      <LinkBanner
        target={connection.target}
        failure={present?.ok ? undefined : present?.failure}
        onRetry={onRetry}
      />
      {notice}
      {planWarnings(plan).map((warning) => (
        <Banner key={warning} tone="notice" message={warning} />
      ))}
      <Facts facts={planFacts(connection, plan, present)} />
      {children}
      <ConfirmAction label="Confirm write" onPress={onConfirm} />
      <Action label="Cancel" onPress={onCancel} />
    </Sheet>
  );
}
