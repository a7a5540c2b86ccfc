import type { ReadRange } from '../../types/model';
import { cancelled, type Failed, type ModbusTransport, type Response } from '../link/transport';
import type { Failure } from '../messages/failure';
import { type Cells, decodeRead, encodeRead, encodeWrite, isWrite, type WriteRequest } from '../pdu/pdu';
import { ADAPTER_IN_USE } from './channelHandle';
import type { Traffic } from './traffic';
import { type WriteOutcome, writeOutcomeOf } from './writeOutcome';

export type ReadOutcome = { ok: true; cells: Cells } | Failed;

export interface WriteGuard {
  range: ReadRange;
  /** Why the write must not be sent, if so. */
  objection(read: ReadOutcome): Failure | null;
}

interface Job {
  unitId: number;
  pdu: Uint8Array;
  /** Taken back from the transport to let a write pass. */
  yielded: boolean;
  /** Sent once more, after a socket that had died unnoticed. */
  repeated: boolean;
  cancelled: boolean;
  guardsWrite: boolean;
  onSent?(): void;
  finish(response: Response): void;
}

/** Queues reads and writes for one transport, counts how each ends, and lets go of the link when idle. */
export class ModbusClient {
  private writes: Job[] = [];
  private reads: Job[] = [];
  private current: Job | null = null;
  private holders = 0;

  constructor(
    private readonly transport: ModbusTransport,
    private readonly traffic: Traffic,
    private readonly timeoutMs: () => number,
  ) {}

  /** Keeps the link open between requests, until the returned function is called. */
  hold(): () => void {
    this.holders++;
    return () => {
      this.holders--;
      this.next();
    };
  }

  read(range: ReadRange): Promise<ReadOutcome> {
    return new Promise((resolve) => {
      this.reads.push(readJob(range, resolve));
      this.next();
    });
  }

  /** For a request that changes nothing and is no read of a table. */
  ask(unitId: number, pdu: Uint8Array): Promise<Response> {
    return new Promise((resolve) => {
      this.reads.push(newJob(unitId, pdu, resolve));
      this.next();
    });
  }

  /** Sends at most one frame, whatever happens. It can be cancelled until `onSent` is called. */
  write(write: WriteRequest, onSent?: () => void): Promise<WriteOutcome> {
    return new Promise((resolve) => {
      const finish = (response: Response): void => resolve(writeOutcomeOf(response));
      this.goFirst(newJob(write.unitId, encodeWrite(write), finish, onSent));
    });
  }

  /** Reads the guard's range in a write's turn, and then writes. No other request gets between the two. */
  writeGuarded(write: WriteRequest, guard: WriteGuard, onSent?: () => void): Promise<WriteOutcome> {
    return new Promise((resolve) => {
      const decide = (read: ReadOutcome): void => {
        const failure = guard.objection(read);
        resolve(failure ? { status: 'not-sent', failure } : this.write(write, onSent));
      };
      this.goFirst({ ...readJob(guard.range, decide), guardsWrite: true });
    });
  }

  /** Ends the writes that have not been sent. */
  cancelWaitingWrites(reason: string): void {
    cancelAll(this.writes.splice(0), reason);
    if (this.isWriting || this.current?.guardsWrite) this.transport.withdraw(reason);
  }

  /** Ends every request but a write on the wire, whose answer the user needs. */
  cancel(reason: string): void {
    this.cancelWaitingWrites(reason);
    if (this.isWriting) cancelAll(this.reads.splice(0), reason);
    else this.abort(reason);
  }

  /** Ends every request and closes the link. */
  abort(reason: string): void {
    cancelAll([...this.writes.splice(0), ...this.reads.splice(0)], reason);
    if (this.current) this.current.cancelled = true;
    this.transport.close(reason);
  }

  private get isWriting(): boolean {
    return this.current !== null && isWrite(this.current.pdu[0]);
  }

  private goFirst(job: Job): void {
    this.writes.push(job);
    if (this.current && !this.isWriting) {
      this.current.yielded = true;
      this.transport.withdraw('A write goes first');
    }
    this.next();
  }

  private next(): void {
    if (this.current) return;
    const job = this.writes.length > 0 ? this.writes.shift() : this.reads.shift();
    if (job) {
      this.current = job;
      void this.transport
        .request(job.unitId, job.pdu, this.timeoutMs(), job.onSent, job.guardsWrite)
        .then(this.onResponse);
    } else if (this.holders === 0) {
      this.transport.close('Idle');
    }
  }

  private readonly onResponse = (response: Response): void => {
    const job = this.current as Job;
    this.current = null;
    // A taken adapter is no fault of this device.
    if (response.ok || (!response.ofCheck && response !== ADAPTER_IN_USE)) this.traffic.ended(job, response);
    if (!response.ok && deservesAnotherTurn(job, response)) {
      job.repeated ||= response.failure.kind === 'closed';
      job.yielded = false;
      this.reads.unshift(job);
    } else {
      job.finish(response);
      if (job.guardsWrite && !this.current) this.transport.withdraw('No write follows');
    }
    this.next();
  };
}

function newJob(unitId: number, pdu: Uint8Array, finish: Job['finish'], onSent?: () => void): Job {
  return {
    unitId,
    pdu,
    yielded: false,
    repeated: false,
    cancelled: false,
    guardsWrite: false,
    finish,
    onSent,
  };
}

function readJob(range: ReadRange, finish: (outcome: ReadOutcome) => void): Job {
  return newJob(range.unitId, encodeRead(range), (response) =>
    finish(response.ok ? { ok: true, cells: decodeRead(response.pdu, range.quantity) } : response),
  );
}

function deservesAnotherTurn(job: Job, { failure }: Failed): boolean {
  if (job.cancelled || isWrite(job.pdu[0])) return false;
  return failure.kind === 'closed'
    ? failure.stale && !job.repeated
    : failure.kind === 'cancelled' && job.yielded;
}

function cancelAll(jobs: Job[], reason: string): void {
  for (const job of jobs) job.finish(cancelled(reason, false));
}
