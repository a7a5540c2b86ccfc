import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { Portal } from 'react-native-paper';

import { MAX_LOG_ROWS } from '../../constants/limits';
import { useFullText, useLogEvery } from '../../hooks/logging/useLogging';
import type { Connection } from '../../types/model';
import { LOG_PACES, type LogPace } from '../../values/logs/pace';
import { countText } from '../../values/numbers/counts';
import { RadioGroup } from '../dialogs/RadioGroup';
import { Sheet } from '../dialogs/Sheet';
import { Action } from '../ui/Action';
import { text } from '../ui/textStyles';
import { TickRow } from '../ui/TickRow';

const ADVICE = `A log holds ${countText(MAX_LOG_ROWS, 'row')}. Polling keeps its own interval.`;

interface Props {
  connection: Connection;
  onClose(): void;
}

function PaceChoice({ connection, pace, onClose }: Props & { pace: LogPace }): ReactNode {
  const [everyMs, choose] = useLogEvery(connection.id);
  return (
    <TickRow
      role="radio"
      title={pace.label}
      detail={useFullText(connection, pace.everyMs)}
      ticked={pace.everyMs === everyMs}
      onPress={() => {
        choose(pace.everyMs);
        onClose();
      }}
    />
  );
}

export function LogEverySheet(props: Props): ReactNode {
  return (
    <Portal>
      <Sheet
        title="Log every"
        onDismiss={props.onClose}
        actions={<Action label="Cancel" onPress={props.onClose} />}
      >
        <RadioGroup label="Log every">
          {LOG_PACES.map((pace) => (
            <PaceChoice key={pace.everyMs} pace={pace} {...props} />
          ))}
        </RadioGroup>
        <Text style={text.detail}>{ADVICE}</Text>
      </Sheet>
    </Portal>
  );
}
