import {
  ADDRESS,
  BAUD,
  type Bounds,
  MAX_SCAN_PAIRS,
  PORT,
  RTU_UNIT,
  TCP_UNIT,
  TIMEOUT_MS,
  WAIT_MS,
} from '../../constants/limits';
import { rangeProblem } from '../../modbus/pdu/pdu';
import type {
  BlockSettings,
  ConnectionSettings,
  ModeId,
  Parity,
  ReadCode,
  RegisterSettings,
  RtuTarget,
  Target,
} from '../../types/model';
import { parseFormula } from '../formula/formulaParser';
import { describeTarget } from './describeTarget';
import { accept, type Checked, checkFields, type Parsed, reject } from './parsed';
import { parseEndpoint, parseSubnet, type Subnet } from './typedHost';
import { parseIntegerList } from './typedList';
import { parseInteger, parseWhole } from './typedNumber';
import { parseLabel } from './typedText';

export function unitBounds(type: Target['type']): Bounds {
  return type === 'tcp' ? TCP_UNIT : RTU_UNIT;
}

function parseAdapter(adapterId: string): Parsed<string> {
  return adapterId ? accept(adapterId) : reject('Plug in an adapter and choose it');
}

export interface ConnectionDraft extends Pick<RtuTarget, 'adapterId' | 'dataBits' | 'parity' | 'stopBits'> {
  type: Target['type'];
  name: string;
  host: string;
  port: string;
  baud: string;
  timeoutMs: string;
  defaultUnit: string;
  settleMs: string;
  gapMs: string;
}

const NEW_CONNECTION: Omit<ConnectionDraft, 'type'> = {
  name: '',
  host: '',
  port: '502',
  adapterId: '',
  baud: '9600',
  dataBits: 8,
  parity: 'N',
  stopBits: 1,
  timeoutMs: '1000',
  defaultUnit: '1',
  settleMs: '0',
  gapMs: '0',
};

export function connectionDraft(type: Target['type'], known: Partial<ConnectionSettings>): ConnectionDraft {
  const { target } = known;
  const text = (key: 'name' | 'timeoutMs' | 'defaultUnit' | 'settleMs' | 'gapMs'): string =>
    String(known[key] ?? NEW_CONNECTION[key]);
  return {
    ...NEW_CONNECTION,
    ...(target?.type === 'tcp' && { host: target.host, port: String(target.port) }),
    ...(target?.type === 'rtu' && { ...target, baud: String(target.baud) }),
    type,
    // A name that was taken from the target must follow it, or it would name another device.
    name: target && known.name === describeTarget(target) ? '' : text('name'),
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
  return typed.ok
    ? { ok: true, value: { type: 'tcp', host: typed.value.host.host, port: typed.value.port } }
    : typed;
}

export function checkConnection(draft: ConnectionDraft): Checked<ConnectionSettings> {
  const target = checkTarget(draft);
  const rest = checkFields({
    name: parseLabel(draft.name),
    timeoutMs: parseInteger(draft.timeoutMs, TIMEOUT_MS),
    defaultUnit: parseInteger(draft.defaultUnit, unitBounds(draft.type)),
    settleMs: parseInteger(draft.settleMs.trim() || '0', WAIT_MS),
    gapMs: parseInteger(draft.gapMs.trim() || '0', WAIT_MS),
  });
  if (!target.ok || !rest.ok) {
    return { ok: false, errors: { ...(!target.ok && target.errors), ...(!rest.ok && rest.errors) } };
  }
  const name = rest.value.name || describeTarget(target.value);
  return { ok: true, value: { ...rest.value, name, target: target.value } };
}

export interface BlockDraft {
  unitId: string;
  functionCode: ReadCode;
  startAddress: string;
  quantity: string;
  displayMode: ModeId;
}

function parseQuantity(text: string, code: ReadCode, start: number): Parsed<number> {
  const quantity = parseWhole(text);
  if (!quantity.ok) return quantity;
  const problem = rangeProblem(code, start, Number(quantity.value));
  return problem ? reject(problem) : accept(Number(quantity.value));
}

export function checkBlock(draft: BlockDraft, type: Target['type']): Checked<BlockSettings> {
  const startAddress = parseInteger(draft.startAddress, ADDRESS);
  return checkFields({
    unitId: parseInteger(draft.unitId, unitBounds(type)),
    functionCode: accept(draft.functionCode),
    startAddress,
    quantity: parseQuantity(draft.quantity, draft.functionCode, startAddress.ok ? startAddress.value : 0),
    displayMode: accept(draft.displayMode),
  });
}

export function checkRegister(draft: RegisterSettings): Checked<RegisterSettings> {
  const formula = parseFormula(draft.formula);
  return checkFields({
    alias: parseLabel(draft.alias),
    unit: parseLabel(draft.unit),
    displayMode: accept(draft.displayMode),
    formula: formula.ok ? accept(draft.formula.trim()) : formula,
  });
}

export interface TcpScanPlan {
  subnet: Subnet;
  ports: number[];
  unitIds: number[];
  timeoutMs: number;
}

export function checkTcpScan(draft: Record<keyof TcpScanPlan, string>): Checked<TcpScanPlan> {
  const subnet = parseSubnet(draft.subnet);
  const ports = parseIntegerList(draft.ports, PORT, true);
  const pairs = subnet.ok && ports.ok ? subnet.value.count * ports.value.length : 0;
  return checkFields({
    subnet,
    ports:
      pairs > MAX_SCAN_PAIRS
        ? reject(`That is ${pairs} host-port pairs; a scan covers at most ${MAX_SCAN_PAIRS}`)
        : ports,
    unitIds: parseIntegerList(draft.unitIds, TCP_UNIT, true),
    timeoutMs: parseInteger(draft.timeoutMs, TIMEOUT_MS),
  });
}

export interface RtuScanPlan {
  adapterId: string;
  bauds: number[];
  unitIds: number[];
  parity: Parity;
  timeoutMs: number;
}

export type RtuScanDraft = Record<Exclude<keyof RtuScanPlan, 'parity'>, string> & { parity: Parity };

export function checkRtuScan(draft: RtuScanDraft): Checked<RtuScanPlan> {
  return checkFields({
    adapterId: parseAdapter(draft.adapterId),
    bauds: parseIntegerList(draft.bauds, BAUD, false),
    unitIds: parseIntegerList(draft.unitIds, RTU_UNIT, true),
    parity: accept(draft.parity),
    timeoutMs: parseInteger(draft.timeoutMs, TIMEOUT_MS),
  });
}
