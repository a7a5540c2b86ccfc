import { BAUD, type Bounds, PORT, RTU_UNIT, TCP_UNIT, TIMEOUT_MS, WAIT_MS } from '../../constants/limits';
import { type FramingName, framingOf } from '../../modbus/link/route';
import type { ConnectionSettings, RtuTarget, Target } from '../../types/model';
import { defaultName, typedName } from '../connections/names';
import { accept, type Checked, checkFields, type Parsed, reject } from './parsed';
import { parseEndpoint } from './typedHost';
import { parseInteger } from './typedNumber';
import { parseLabel } from './typedText';

export const DEFAULT_UNIT = 1;
const UNIT_BOUNDS: Record<FramingName, Bounds> = { mbap: TCP_UNIT, rtu: RTU_UNIT };

/** In an RTU frame, over any link, 0 means every slave. */
export function unitBoundsOf(target: Target): Bounds {
  return UNIT_BOUNDS[framingOf(target)];
}

export function canRead(target: Target, unitId: number): boolean {
  const { min, max } = unitBoundsOf(target);
  return unitId >= min && unitId <= max;
}

export function parseAdapter(adapterId: string): Parsed<string> {
  return adapterId ? accept(adapterId) : reject('Plug in an adapter and choose it');
}

export interface ConnectionDraft extends Pick<RtuTarget, 'adapterId' | 'dataBits' | 'parity' | 'stopBits'> {
  type: Target['type'];
  name: string;
  host: string;
  port: string;
  framing: FramingName;
  baud: string;
  timeoutMs: string;
  defaultUnit: string;
  settleMs: string;
  gapMs: string;
}

const NEW_CONNECTION: Omit<ConnectionDraft, 'type' | 'framing'> = {
  name: '',
  host: '',
  port: '502',
  adapterId: '',
  baud: '9600',
  dataBits: 8,
  parity: 'N',
  stopBits: 1,
  timeoutMs: '1000',
  defaultUnit: String(DEFAULT_UNIT),
  settleMs: '0',
  gapMs: '0',
};

export function connectionDraft(type: Target['type'], known: Partial<ConnectionSettings>): ConnectionDraft {
  const { target, name = '' } = known;
  const text = (key: 'timeoutMs' | 'defaultUnit' | 'settleMs' | 'gapMs'): string =>
    String(known[key] ?? NEW_CONNECTION[key]);
  return {
    ...NEW_CONNECTION,
    ...(target?.type === 'tcp' && { host: target.host, port: String(target.port) }),
    ...(target?.type === 'rtu' && { ...target, baud: String(target.baud) }),
    type,
    framing: (target?.type === 'tcp' && target.framing) || 'mbap',
    name: target ? typedName({ name, target, defaultUnit: Number(text('defaultUnit')) }) : name,
    timeoutMs: text('timeoutMs'),
    defaultUnit: text('defaultUnit'),
    settleMs: text('settleMs'),
    gapMs: text('gapMs'),
  };
}

function checkTarget(draft: ConnectionDraft): Checked<Target> {
  if (draft.type === 'rtu') {
    const { dataBits, parity, stopBits } = draft;
    const typed = checkFields({
      adapterId: parseAdapter(draft.adapterId),
      baud: parseInteger(draft.baud, BAUD),
    });
    return typed.ok
      ? { ok: true, value: { type: 'rtu', ...typed.value, dataBits, parity, stopBits } }
      : typed;
  }
  const endpoint = parseEndpoint(draft.host);
  const pastedPort = endpoint.ok ? endpoint.value.port : null;
  const typed = checkFields({
    host: endpoint,
    port: pastedPort ? accept(pastedPort) : parseInteger(draft.port, PORT),
  });
  if (!typed.ok) return typed;
  const framing = draft.framing === 'rtu' && { framing: draft.framing };
  return {
    ok: true,
    value: { type: 'tcp', host: typed.value.host.host, port: typed.value.port, ...framing },
  };
}

/** `keptUnitIds` are those whose blocks stay where they are, whatever the default unit becomes. */
export function checkConnection(
  draft: ConnectionDraft,
  keptUnitIds: number[] = [],
): Checked<ConnectionSettings> {
  const unitIds = UNIT_BOUNDS[draft.type === 'rtu' ? 'rtu' : draft.framing];
  const target = checkTarget(draft);
  const rest = checkFields({
    name: parseLabel(draft.name),
    timeoutMs: parseInteger(draft.timeoutMs, TIMEOUT_MS),
    defaultUnit: parseInteger(draft.defaultUnit, unitIds),
    settleMs: parseInteger(draft.settleMs.trim() || '0', WAIT_MS),
    gapMs: parseInteger(draft.gapMs.trim() || '0', WAIT_MS),
  });
  if (!target.ok || !rest.ok) {
    return { ok: false, errors: { ...(!target.ok && target.errors), ...(!rest.ok && rest.errors) } };
  }
  const stray = keptUnitIds.find((unitId) => !canRead(target.value, unitId));
  if (stray !== undefined) {
    const error = `RTU takes IDs from ${unitIds.min} to ${unitIds.max}. First move or delete the blocks on ID ${stray}.`;
    return { ok: false, errors: { [draft.type === 'tcp' ? 'framing' : 'defaultUnit']: error } };
  }
  const name = rest.value.name || defaultName(target.value, rest.value.defaultUnit);
  return { ok: true, value: { ...rest.value, name, target: target.value } };
}
