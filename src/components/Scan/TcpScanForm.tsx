import type { ReactNode } from 'react';

import { useAppState } from '../../hooks/useAppState';
import { useForm } from '../../hooks/useForm';
import { useScanControls } from '../../hooks/useScanControls';
import { checkTcpScan } from '../../values/input/scanForms';
import { FieldPair } from '../forms/Fields';
import { TextField } from '../forms/TextField';
import { ScanView } from './ScanView';

/** The subnet is null until typed, and follows the phone's address until then. */
const DEFAULTS = { subnet: null as string | null, ports: '502', unitIds: '1', timeoutMs: '500' };

export function TcpScanForm(): ReactNode {
  const { scanTcp } = useScanControls();
  const ownSubnet = useAppState(({ network }) => network.address?.replace(/\d+$/, '0/24') ?? '');
  const disabled = useAppState(({ scans }) => scans.tcp.status === 'running');
  const form = useForm(DEFAULTS, (draft) => checkTcpScan({ ...draft, subnet: draft.subnet ?? ownSubnet }));

  const start = (): void => {
    const plan = form.submit();
    if (!plan) return;
    // Pinned, so that the field keeps naming what is being scanned if the phone changes networks.
    form.change({ subnet: form.draft.subnet ?? ownSubnet });
    scanTcp(plan);
  };
  return (
    <ScanView type="tcp" onStart={start}>
      <TextField
        label="Subnet"
        keys="symbols"
        disabled={disabled}
        {...form.bind('subnet')}
        value={form.draft.subnet ?? ownSubnet}
      />
      <TextField
        label="Ports"
        keys="symbols"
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
