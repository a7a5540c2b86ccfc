import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ConnectionContents, ConnectionSettings, Target } from './model';

interface OfConnection {
  connectionId: string;
}

export type Routes = {
  Connections: undefined;
  /** With an id it edits that connection. A scan or an import passes what it found as `known`. */
  ConnectionEditor: {
    type: Target['type'];
    connectionId?: string;
    known?: Partial<ConnectionSettings>;
    contents?: ConnectionContents;
  };
  PollTable: OfConnection;
  BlockEditor: OfConnection & { blockId?: string };
  /** The table's filter says which row is next. */
  RegisterDetail: OfConnection & { blockId: string; address: number; query?: string; isNamedOnly?: boolean };
  Diagnostics: OfConnection;
  LogExport: OfConnection;
  /** With an id it adds blocks to that connection. */
  MapImport: Partial<OfConnection>;
  /** With a block it splits that block around its holes. */
  Explore: OfConnection & { blockId?: string };
  TcpScan: undefined;
  RtuScan: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
