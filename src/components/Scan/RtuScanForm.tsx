import type { ReactNode } from 'react';

import { useScanControls } from '../../hooks/discovery/useScanControls';
import { useRememberedForm } from '../../hooks/editing/useRememberedForm';
import { useAppState } from '../../hooks/useAppState';
import type { Preference } from '../../reducers/preferences';
import { checkRtuScan, type RtuScanDraft } from '../../values/input/scanForms';
import { AdapterField } from '../forms/AdapterField';
import { PARITY_CHOICES } from '../forms/choices';
import { FieldPair } from '../forms/Fields';
import { SelectField } from '../forms/SelectField';
import { TextField } from '../forms/TextField';
import { ScanView } from './ScanView';

const SETTINGS: Preference<RtuScanDraft> = {
  name: 'rtuScan',
  initial: {
    adapterId: '',
    bauds: '9600, 19200, 38400, 57600, 115200',
    unitIds: '1-247',
    parity: 'N',
    timeoutMs: '200',
  },
};

export function RtuScanForm(): ReactNode {
  const { scanRtu } = useScanControls();
  const disabled = useAppState(({ scans }) => scans.rtu.status === 'running');
  const form = useRememberedForm(SETTINGS, checkRtuScan);

  const start = (): void => {
    const plan = form.submit();
    if (plan) scanRtu(plan);
  };
  return (
    <ScanView type="rtu" adapterId={form.draft.adapterId} onStart={start}>
      <AdapterField
        onlyAttached
        disabled={disabled}
        onDefault={(adapterId) => form.preset({ adapterId })}
        {...form.bind('adapterId')}
      />
      <TextField label="Baud rates" keys="list" disabled={disabled} {...form.bind('bauds')} />
      <FieldPair>
        <TextField label="ID range" keys="symbols" disabled={disabled} {...form.bind('unitIds')} />
        <TextField
          label="Timeout"
          keys="digits"
          suffix="ms"
          disabled={disabled}
          {...form.bind('timeoutMs')}
        />
      </FieldPair>
      <SelectField label="Parity" choices={PARITY_CHOICES} disabled={disabled} {...form.bind('parity')} />
    </ScanView>
  );
}
