import { type ReactNode, useState } from 'react';

import { useScanControls } from '../../hooks/discovery/useScanControls';
import { useRememberedForm } from '../../hooks/editing/useRememberedForm';
import { useAppState } from '../../hooks/useAppState';
import type { Preference } from '../../reducers/preferences';
import { checkTcpScan, type TcpScanDraft } from '../../values/input/scanForms';
import { FieldPair } from '../forms/Fields';
import { TextField } from '../forms/TextField';
import { ScanView } from './ScanView';

interface Settings extends TcpScanDraft {
  /** The phone's own subnet when `subnet` was set. At another site, the field follows the phone again. */
  setOn: string | null;
}

const SETTINGS: Preference<Settings> = {
  name: 'tcpScan',
  initial: { subnet: '', setOn: null, ports: '502', unitIds: '1', timeoutMs: '500' },
};

export function TcpScanForm(): ReactNode {
  const { scanTcp } = useScanControls();
  const ownSubnet = useAppState(({ network }) => network.address?.replace(/\d+$/, '0/24') ?? '');
  const disabled = useAppState(({ scans }) => scans.tcp.status === 'running');
  // What was typed or scanned on this visit stays, even if the phone changes networks.
  const [isPinned, setPinned] = useState(false);
  const subnetOf = ({ subnet, setOn }: Settings): string =>
    isPinned || ownSubnet === '' || ownSubnet === setOn ? subnet : ownSubnet;
  const form = useRememberedForm(SETTINGS, (draft) => checkTcpScan({ ...draft, subnet: subnetOf(draft) }));
  const setSubnet = (subnet: string): void => {
    setPinned(true);
    form.change({ subnet, setOn: ownSubnet });
  };

  const start = (): void => {
    const plan = form.submit();
    if (!plan) return;
    setSubnet(subnetOf(form.draft));
    scanTcp(plan);
  };
  return (
    <ScanView type="tcp" onStart={start}>
      <TextField
        label="Subnet"
        keys="symbols"
        disabled={disabled}
        {...form.bind('subnet')}
        value={subnetOf(form.draft)}
        onChange={setSubnet}
      />
      <TextField
        label="Ports"
        keys="list"
        hint="A list or a range: 502, 5020-5025"
        disabled={disabled}
        {...form.bind('ports')}
      />
      <FieldPair>
        <TextField label="Unit IDs" keys="symbols" disabled={disabled} {...form.bind('unitIds')} />
        <TextField
          label="Timeout"
          keys="digits"
          suffix="ms"
          disabled={disabled}
          {...form.bind('timeoutMs')}
        />
      </FieldPair>
    </ScanView>
  );
}
