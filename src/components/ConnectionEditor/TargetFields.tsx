import type { ReactNode } from 'react';

import type { Form } from '../../hooks/editing/useForm';
import type { FramingName } from '../../modbus/link/route';
import type { ConnectionSettings } from '../../types/model';
import { RTU_OVER_TCP } from '../../values/connections/describeTarget';
import type { ConnectionDraft } from '../../values/input/connectionForm';
import { parseEndpoint } from '../../values/input/typedHost';
import { AdapterField } from '../forms/AdapterField';
import { PARITY_CHOICES } from '../forms/choices';
import { FieldPair } from '../forms/Fields';
import { type Choice, SelectField } from '../forms/SelectField';
import { TextField } from '../forms/TextField';

interface Props {
  form: Form<ConnectionDraft, ConnectionSettings>;
}

const FRAMING_CHOICES: Choice<FramingName>[] = [
  { value: 'mbap', label: 'Modbus TCP' },
  { value: 'rtu', label: RTU_OVER_TCP },
];
const FRAMING_HINTS = { mbap: undefined, rtu: 'For a serial converter in transparent mode.' };

export function TcpFields({ form }: Props): ReactNode {
  const movePastedPort = (): void => {
    const endpoint = parseEndpoint(form.draft.host);
    if (endpoint.ok && endpoint.value.port)
      form.change({ host: endpoint.value.host, port: String(endpoint.value.port) });
  };
  return (
    <>
      <TextField
        label="Host"
        keys="symbols"
        hint="IP address or host name"
        onBlur={movePastedPort}
        {...form.bind('host')}
      />
      <TextField label="Port" keys="digits" {...form.bind('port')} />
      <SelectField
        label="Framing"
        choices={FRAMING_CHOICES}
        hint={FRAMING_HINTS[form.draft.framing]}
        {...form.bind('framing')}
      />
    </>
  );
}

const DATA_BITS: Choice<7 | 8>[] = [
  { value: 7, label: '7' },
  { value: 8, label: '8' },
];
const STOP_BITS: Choice<1 | 2>[] = [
  { value: 1, label: '1' },
  { value: 2, label: '2' },
];

export function RtuFields({ form }: Props): ReactNode {
  const sevenBits = form.draft.dataBits === 7 ? 'Modbus RTU normally needs 8' : undefined;
  return (
    <>
      <AdapterField onDefault={(adapterId) => form.preset({ adapterId })} {...form.bind('adapterId')} />
      <TextField label="Baud rate" keys="digits" {...form.bind('baud')} />
      <SelectField label="Parity" choices={PARITY_CHOICES} {...form.bind('parity')} />
      <FieldPair>
        <SelectField label="Data bits" choices={DATA_BITS} hint={sevenBits} {...form.bind('dataBits')} />
        <SelectField label="Stop bits" choices={STOP_BITS} {...form.bind('stopBits')} />
      </FieldPair>
    </>
  );
}
