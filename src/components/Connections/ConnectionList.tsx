import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useConnectionChanges } from '../../hooks/editing/useConnectionChanges';
import { useShareMap } from '../../hooks/maps/useShareMap';
import { useSupportsUsb } from '../../hooks/useAdapters';
import { useAppState } from '../../hooks/useAppState';
import { useAttempt } from '../../hooks/useAttempt';
import { useRoutes } from '../../hooks/useRoutes';
import type { Connection, Target } from '../../types/model';
import { describeTarget } from '../../values/connections/describeTarget';
import { AboutAction } from '../About/AboutAction';
import { type MenuItem, MenuSheet } from '../dialogs/MenuSheet';
import { useQuestion } from '../dialogs/useQuestion';
import { SweepStatus } from '../LogExport/SweepStatus';
import { Action, type ActionProps } from '../ui/Action';
import { SectionBand } from '../ui/Bands';
import { BottomBar } from '../ui/BottomBar';
import { EmptyState } from '../ui/EmptyState';
import { TARGET_ICONS } from '../ui/Icon';
import { List } from '../ui/List';
import { ListRow, RowButton } from '../ui/ListRow';
import { layout } from '../ui/textStyles';
import { ConnectionStatus } from './ConnectionStatus';

function AddActions(look: Pick<ActionProps, 'look' | 'stacked'>): ReactNode {
  const navigation = useRoutes();
  const types: Target['type'][] = useSupportsUsb() ? ['tcp', 'rtu'] : ['tcp'];
  return types.map((type) => (
    <Action
      {...look}
      key={type}
      icon={TARGET_ICONS[type]}
      label={`Add ${type.toUpperCase()}`}
      onPress={() => navigation.navigate('ConnectionEditor', { type })}
    />
  ));
}

function ImportAction({ stacked }: Pick<ActionProps, 'stacked'>): ReactNode {
  const navigation = useRoutes();
  return (
    <Action
      stacked={stacked}
      icon="file-import-outline"
      label="Import"
      onPress={() => navigation.navigate('MapImport', {})}
    />
  );
}

export function ConnectionList(): ReactNode {
  const changes = useConnectionChanges();
  const navigation = useRoutes();
  const attempt = useAttempt();
  const share = useShareMap();
  const connections = useAppState((state) => state.connections);
  const [question, ask] = useQuestion();
  const [menuFor, setMenuFor] = useState<Connection | null>(null);

  const menuItems = (connection: Connection): MenuItem[] => [
    {
      label: 'Edit',
      icon: 'pencil-outline',
      run: () =>
        navigation.navigate('ConnectionEditor', {
          type: connection.target.type,
          connectionId: connection.id,
        }),
    },
    {
      label: 'Duplicate',
      icon: 'content-copy',
      run: () => attempt('duplicate', () => changes.duplicate(connection.id)),
    },
    { label: 'Share', icon: 'share-variant-outline', run: () => share(connection) },
    {
      label: 'Delete',
      icon: 'delete-outline',
      async run() {
        const message = 'Its blocks, aliases and logs are deleted with it.';
        const answer = await ask({ title: `Delete “${connection.name}”?`, message, yes: 'Delete' });
        if (answer === 'yes') await attempt('delete', () => changes.remove(connection.id));
      },
    },
  ];

  if (connections.length === 0) {
    return (
      <ScrollView>
        <SweepStatus />
        <EmptyState
          icon="lan-disconnect"
          title="No connections yet"
          advice="Add a device by its address, or scan to find one."
        >
          <AddActions look="filled" />
          <ImportAction />
          <AboutAction />
        </EmptyState>
      </ScrollView>
    );
  }
  return (
    <View style={layout.fill}>
      <SweepStatus />
      <List
        data={connections}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={<SectionBand title={`Saved connections: ${connections.length}`} />}
        renderItem={({ item: connection }) => (
          <ListRow
            icon={TARGET_ICONS[connection.target.type]}
            title={connection.name}
            detail={`${connection.target.type.toUpperCase()} · ${describeTarget(connection.target)}`}
            status={<ConnectionStatus connection={connection} />}
            button={
              <RowButton
                icon="dots-vertical"
                label={`Options for ${connection.name}`}
                onPress={() => setMenuFor(connection)}
              />
            }
            onPress={() => navigation.navigate('PollTable', { connectionId: connection.id })}
            onLongPress={() => setMenuFor(connection)}
          />
        )}
      />
      <BottomBar>
        <View style={styles.actions}>
          <AddActions stacked />
          <ImportAction stacked />
          <AboutAction stacked />
        </View>
      </BottomBar>
      {menuFor && (
        <MenuSheet title={menuFor.name} items={menuItems(menuFor)} onClose={() => setMenuFor(null)} />
      )}
      {question}
    </View>
  );
}

// Large text needs a second line.
const styles = StyleSheet.create({ actions: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' } });
