import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSupportsUsb } from '../../hooks/useAdapters';
import { useRoutes } from '../../hooks/useRoutes';
import { Action } from '../ui/Action';

export function ScanActions(): ReactNode {
  const navigation = useRoutes();
  const supportsUsb = useSupportsUsb();
  return (
    <View style={styles.row}>
      <Action look="bar" label="TCP Scan" onPress={() => navigation.navigate('TcpScan')} />
      {supportsUsb && <Action look="bar" label="RTU Scan" onPress={() => navigation.navigate('RtuScan')} />}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
