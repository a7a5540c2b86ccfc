import type { ReactNode } from 'react';
import { Text } from 'react-native';

import type { Sending } from '../../hooks/writing/useSending';
import { Sheet } from '../dialogs/Sheet';
import { Action } from '../ui/Action';
import { text } from '../ui/textStyles';

interface Props {
  sending: Sending;
  onClose(): void;
}

const WAITING = 'Waiting for the device. The write has not been sent yet.';
const SENT = 'The write has been sent and cannot be taken back. If you close this, its result still shows.';

export function WriteProgress({ sending, onClose }: Props): ReactNode {
  const sent = sending.progress === 'sent';
  const exit = sent ? { label: 'Close', onPress: onClose } : { label: 'Cancel', onPress: sending.cancel };
  return (
    <Sheet title="Writing…" onDismiss={exit.onPress} actions={<Action key={exit.label} {...exit} />}>
      <Text style={text.body}>{sent ? SENT : WAITING}</Text>
    </Sheet>
  );
}
