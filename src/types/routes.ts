import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ConnectionSettings, Target } from './model';

interface OfConnection {
  connectionId: string;
}

export type Routes = {
  Connections: undefined;
  /** With an id it edits that connection. A scan passes what it found as `known`. */
  ConnectionEditor: { type: Target['type']; connectionId?: string; known?: Partial<ConnectionSettings> };
  PollTable: OfConnection;
  BlockEditor: OfConnection & { blockId?: string };
  RegisterDetail: OfConnection & { blockId: string; address: number };
  Diagnostics: OfConnection;
  LogExport: OfConnection;
  TcpScan: undefined;
  RtuScan: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
