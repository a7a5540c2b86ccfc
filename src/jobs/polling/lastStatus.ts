import { pollUpdated } from '../../reducers/polls';
import { selectPoll } from '../../reducers/store';
import { errorText } from '../../services/errorText';
import type { LastStatus } from '../../types/model';
import type { JobContext } from '../context';

/** Shows a connection's status at once, but saves it only when asked: a flapping device changes it every cycle. */
export class LastStatusKeeper {
  private shown: LastStatus;
  private saved: LastStatus;
  private ofCycle: LastStatus = 'never';

  constructor(
    private readonly context: JobContext,
    private readonly connectionId: string,
  ) {
    this.shown = this.saved = selectPoll(context.store.getState(), connectionId).lastStatus;
  }

  beginCycle(): void {
    this.ofCycle = 'never';
  }

  /** A failure shows at once, as the cycle of a frozen device takes many timeouts to end. */
  noteReading(ok: boolean): void {
    if (this.ofCycle !== 'error') this.ofCycle = ok ? 'ok' : 'error';
    if (!ok) this.show('error');
  }

  /** Only a whole cycle without a failure is OK. */
  endCycle(): void {
    if (this.ofCycle === 'ok') this.show('ok');
  }

  show(lastStatus: LastStatus): void {
    if (lastStatus === this.shown) return;
    this.shown = lastStatus;
    this.context.store.dispatch(pollUpdated({ id: this.connectionId, lastStatus }));
  }

  save(): void {
    if (this.shown === this.saved) return;
    this.saved = this.shown;
    const { statuses, notify } = this.context.services;
    statuses
      .save(this.connectionId, this.shown)
      .catch((error: unknown) => notify('error', `Could not save: ${errorText(error)}`));
  }
}
