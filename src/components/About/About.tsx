import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';

import { space } from '../../constants/metrics';
import { useSupportsUsb } from '../../hooks/useAdapters';
import { HeadBand, SectionBand } from '../ui/Bands';
import { BottomSpace } from '../ui/BottomBar';
import { Facts } from '../ui/Facts';
import { text } from '../ui/textStyles';

export function About(): ReactNode {
  const { name = '', version } = Constants.expoConfig ?? {};
  const facts = [
    { label: 'Modbus', text: useSupportsUsb() ? 'TCP, and RTU over USB' : 'TCP' },
    { label: 'Function codes', text: '01–06, 15, 16' },
  ];
  return (
    <ScrollView>
      <HeadBand icon="information-variant" title={name} detail={`Version ${version}`} />
      <View style={styles.section}>
        <Facts facts={facts} />
      </View>
      <SectionBand title="Your data" />
      <View style={styles.section}>
        <Text style={text.body}>The app talks only to the devices and subnets that you name.</Text>
        <Text style={text.body}>
          Connections and logs stay on this phone and are left out of its backups. Export the logs that you
          need before changing phones.
        </Text>
      </View>
      <BottomSpace />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ section: { padding: space.side, gap: space.medium } });
