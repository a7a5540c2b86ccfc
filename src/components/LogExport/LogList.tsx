import { format } from 'date-fns/format';
import { type ReactNode, useState } from 'react';
import { Text, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useLogs } from '../../hooks/logging/useLogs';
import type { LogSession } from '../../types/model';
import { countText, sizeText } from '../../values/numbers/counts';
import { Sheet } from '../dialogs/Sheet';
import { useQuestion } from '../dialogs/useQuestion';
import { Action } from '../ui/Action';
import { SectionBand } from '../ui/Bands';
import { BottomSpace } from '../ui/BottomBar';
import { EmptyState } from '../ui/EmptyState';
import { List } from '../ui/List';
import { ListRow, RowButton } from '../ui/ListRow';
import { Progress } from '../ui/Progress';
import { layout, text } from '../ui/textStyles';
import { EXPORT_FOR_SPREADSHEET, SpreadsheetOptions } from './SpreadsheetOptions';
import { SweepStatus } from './SweepStatus';

const NO_LOGS = (
  <EmptyState
    icon="file-delimited-outline"
    title="No logs yet"
    advice="While polling, tap Start logging in the Poll Table."
  />
);

const startText = (log: LogSession): string => format(log.startedAt, 'yyyy-MM-dd HH:mm:ss');

export function LogList({ connectionId }: { connectionId: string }): ReactNode {
  const { sessions, progress, share, shareSpreadsheet, cancelExport, remove } = useLogs(connectionId);
  const [question, ask] = useQuestion();
  const [offered, setOffered] = useState<LogSession | null>(null);
  if (!sessions) return null;

  const confirmRemoval = async (log: LogSession): Promise<void> => {
    const message = `The log of ${startText(log)} is deleted from this phone, with its ${countText(log.rowCount, 'row')}.`;
    if ((await ask({ title: 'Delete this log?', message, yes: 'Delete' })) === 'yes') await remove(log);
  };

  return (
    <View style={layout.fill}>
      <SweepStatus />
      <List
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
            below={
              <Action
                icon="table-arrow-right"
                label={EXPORT_FOR_SPREADSHEET}
                accessibilityLabel={`${EXPORT_FOR_SPREADSHEET}: log of ${startText(log)}`}
                onPress={() => setOffered(log)}
              />
            }
            onPress={() => share(log)}
          />
        )}
      />
      {offered && (
        <SpreadsheetOptions
          startText={startText(offered)}
          onShare={(separator) => shareSpreadsheet(offered, separator)}
          onClose={() => setOffered(null)}
        />
      )}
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
