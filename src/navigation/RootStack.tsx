import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { ScanActions } from '../components/Connections/ScanActions';
import { colors } from '../constants/colors';
import { AboutScreen } from '../screens/AboutScreen';
import { BlockEditorScreen } from '../screens/BlockEditorScreen';
import { ConnectionEditorScreen } from '../screens/ConnectionEditorScreen';
import { ConnectionsScreen } from '../screens/ConnectionsScreen';
import { DiagnosticsScreen } from '../screens/DiagnosticsScreen';
import { ExploreScreen } from '../screens/ExploreScreen';
import { LogExportScreen } from '../screens/LogExportScreen';
import { MapImportScreen } from '../screens/MapImportScreen';
import { PollTableScreen } from '../screens/PollTableScreen';
import { RegisterDetailScreen } from '../screens/RegisterDetailScreen';
import { RtuScanScreen } from '../screens/RtuScanScreen';
import { TcpScanScreen } from '../screens/TcpScanScreen';
import type { Routes } from '../types/routes';
import { WhileInSight } from './WhileInSight';

const Stack = createNativeStackNavigator<Routes>();

const THEME: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page, card: colors.appBar, border: colors.appBar },
};

const HEADER: NativeStackNavigationOptions = {
  headerTintColor: colors.onAccent,
  headerTitleStyle: { fontWeight: 'bold' },
  headerBackButtonDisplayMode: 'minimal',
  // On iOS its long-press menu skips screens without asking about their edits.
  headerBackButtonMenuEnabled: false,
};

export function RootStack(): ReactNode {
  return (
    <NavigationContainer theme={THEME}>
      <Stack.Navigator
        screenOptions={HEADER}
        screenLayout={({ navigation, children }) => (
          <WhileInSight navigation={navigation}>{children}</WhileInSight>
        )}
      >
        <Stack.Screen
          name="Connections"
          component={ConnectionsScreen}
          options={{ headerRight: () => <ScanActions /> }}
        />
        <Stack.Screen
          name="ConnectionEditor"
          component={ConnectionEditorScreen}
          options={({ route: { params } }) => ({
            title: `${params.connectionId ? 'Edit' : 'New'} ${params.type.toUpperCase()} connection`,
          })}
        />
        <Stack.Screen name="PollTable" component={PollTableScreen} options={{ title: 'Poll Table' }} />
        <Stack.Screen
          name="BlockEditor"
          component={BlockEditorScreen}
          options={({ route }) => ({ title: route.params.blockId ? 'Edit block' : 'New block' })}
        />
        <Stack.Screen
          name="RegisterDetail"
          component={RegisterDetailScreen}
          options={{ title: 'Register Detail' }}
        />
        <Stack.Screen name="Diagnostics" component={DiagnosticsScreen} />
        <Stack.Screen name="LogExport" component={LogExportScreen} options={{ title: 'Log Export' }} />
        <Stack.Screen name="MapImport" component={MapImportScreen} options={{ title: 'Import' }} />
        <Stack.Screen
          name="Explore"
          component={ExploreScreen}
          options={({ route }) => ({ title: route.params.blockId ? 'Split around holes' : 'Explore' })}
        />
        <Stack.Screen name="TcpScan" component={TcpScanScreen} options={{ title: 'TCP Scan' }} />
        <Stack.Screen name="RtuScan" component={RtuScanScreen} options={{ title: 'RTU Scan' }} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
