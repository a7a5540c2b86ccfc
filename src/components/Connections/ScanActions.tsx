import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useJobs, useRoutes } from '../../hooks/useJobs';
import { Action } from '../ui/Action';

export function ScanActions(): ReactNode {
  const navigation = useRoutes();
  const { usb } = useJobs().services;
  return (
    <View style={styles.row}>
      <Action look="bar" label="TCP Scan" onPress={() => navigation.navigate('TcpScan')} />
      {usb && <Action look="bar" label="RTU Scan" onPress={() => navigation.navigate('RtuScan')} />}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
