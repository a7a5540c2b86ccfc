import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { wordAt } from '../../../src/modbus/pdu/bytes';
import { type Simulator, startSimulator } from '../../simulator/server';
import type { TcpFault } from '../../simulator/tcpFaults';

const REQUESTS_BETWEEN_FAULTS = 397;
const DOWN_MS = 2500;
export const BLOCK_SIZE = 125;

/** Left out are the faults that make the device deaf, as it could not count what it misses. */
const FAULTS: Record<'values' | 'exception' | 'error', TcpFault[]> = {
  values: ['duplicate', 'unit-zero', 'unit-255', 'heartbeat-before', 'heartbeat-after'],
  exception: ['exception', 'exception-length-2', 'exception-length-4'],
  error: [
    ...(['late', 'late-split', 'gateway-late', 'drop', 'truncated'] as const),
    ...(['id-zero', 'wrong-unit', 'wrong-function'] as const),
    ...(['length-short', 'length-long', 'count-wrong', 'extra-data', 'padded'] as const),
    ...(['close', 'close-mid-reply', 'reset'] as const),
  ],
};
const ROTATION = Object.values(FAULTS).flat();

/** What a client should have counted and seen. */
export interface Tally {
  tx: number;
  rx: number;
  /** Without failed connects, which no device sees. */
  err: number;
  /** By start address: a hash of every word given in a good reply, in order. */
  hashes: Record<number, number>;
}

/** A simulator that plays faults in turn and keeps its own tally. */
export class TroubledDevice {
  readonly tally: Tally = { tx: 0, rx: 0, err: 0, hashes: {} };
  faultsPlayed = 0;
  private readonly events = new EventEmitter();

  constructor(private simulator: Simulator) {
    const { tcp } = simulator;
    const handle = tcp.device.handle.bind(tcp.device);
    let reply: Uint8Array;
    tcp.device.handle = (pdu) => (reply = handle(pdu));
    tcp.chooseFault = ({ pdu }) =>
      wordAt(pdu, 3) === BLOCK_SIZE ? this.choose(wordAt(pdu, 1), reply) : this.answerCheckRead();
  }

  /** Resolves when a request has come that will get no answer, so that none is on its way. */
  async holdRequest(): Promise<void> {
    await once(this.events, 'held', { signal: AbortSignal.timeout(30_000) });
  }

  async restart(): Promise<void> {
    const { port, host, tcp } = this.simulator;
    await this.holdRequest();
    this.tally.err++;
    await this.stop();
    await sleep(DOWN_MS);
    this.simulator = await startSimulator(port, host, tcp);
  }

  stop(): Promise<void> {
    return this.simulator.stop();
  }

  private answerCheckRead(): null {
    this.tally.tx++;
    this.tally.rx++;
    return null;
  }

  private choose(start: number, reply: Uint8Array): TcpFault | null {
    const { tally } = this;
    tally.tx++;
    if (this.events.emit('held')) return 'drop';
    const isDue = tally.tx % REQUESTS_BETWEEN_FAULTS === 0;
    const fault = isDue ? ROTATION[this.faultsPlayed++ % ROTATION.length] : null;
    if (!fault || !FAULTS.error.includes(fault)) tally.rx++;
    if (fault && !FAULTS.values.includes(fault)) {
      tally.err++;
    } else {
      for (let at = 2; at < reply.length; at += 2) {
        tally.hashes[start] = ((tally.hashes[start] ?? 0) * 31 + wordAt(reply, at)) >>> 0;
      }
    }
    return fault;
  }
}
