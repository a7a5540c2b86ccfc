import { FlashList } from '@shopify/flash-list';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useLogs } from '../../hooks/useLogs';
import type { LogSession } from '../../types/model';
import { countText, sizeText } from '../../values/counts';
import { Action } from '../shared/Action';
import { SectionBand } from '../shared/Bands';
import { BottomSpace } from '../shared/BottomBar';
import { EmptyState } from '../shared/EmptyState';
import { ListRow, RowButton } from '../shared/ListRow';
import { Progress } from '../shared/Progress';
import { Sheet } from '../shared/Sheet';
import { layout, text } from '../shared/textStyles';
import { useQuestion } from '../shared/useQuestion';

const NO_LOGS = (
  <EmptyState
    icon="file-delimited-outline"
    title="No logs yet"
    advice="While polling, tap Start logging in the Poll Table."
  />
);

const startText = (log: LogSession): string => format(log.startedAt, 'yyyy-MM-dd HH:mm:ss');

export function LogList({ connectionId }: { connectionId: string }): ReactNode {
  const { sessions, progress, share, cancelExport, remove } = useLogs(connectionId);
  const [question, ask] = useQuestion();
  if (!sessions) return null;

  const confirmRemoval = async (log: LogSession): Promise<void> => {
    const message = `The log of ${startText(log)} is deleted from this phone, with its ${countText(log.rowCount, 'row')}.`;
    if ((await ask({ title: 'Delete this log?', message, yes: 'Delete' })) === 'yes') await remove(log);
  };

  return (
    <View style={layout.fill}>
      <FlashList
        data={sessions}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          sessions.length > 0 ? (
            <SectionBand title={`Logs: ${sessions.length}`} detail="Tap one to share it as CSV" />
          ) : null
        }
        ListEmptyComponent={NO_LOGS}
        ListFooterComponent={BottomSpace}
        renderItem={({ item: log }) => (
          <ListRow
            icon="file-delimited-outline"
            title={startText(log)}
            detail={`${countText(log.rowCount, 'row')} · ${sizeText(log.byteCount)}${log.endedAt === null ? ' · Recording' : ''}`}
            button={
              <RowButton
                icon="delete-outline"
                label={`Delete log of ${startText(log)}`}
                onPress={() => confirmRemoval(log)}
              />
            }
            onPress={() => share(log)}
          />
        )}
      />
      {progress !== null && (
        <Portal>
          <Sheet
            title="Exporting…"
            onDismiss={cancelExport}
            actions={<Action label="Cancel" onPress={cancelExport} />}
          >
            <Progress label="Export progress" fraction={progress} />
            <Text style={text.detail}>{`${Math.round(progress * 100)}%`}</Text>
          </Sheet>
        </Portal>
      )}
      {question}
    </View>
  );
}
