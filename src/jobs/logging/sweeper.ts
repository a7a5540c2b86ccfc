import { sweepChanged } from '../../reducers/sweep';
import { errorText } from '../../services/errorText';
import { serialQueue } from '../../services/serialQueue';
import type { JobContext } from '../context';

/** Erases the logs and connections that are marked as deleted, and shows how far it has come. */
export class Sweeper {
  private readonly enqueue = serialQueue();
  private disposed = false;

  constructor(private readonly context: JobContext) {}

  /** Never rejects: a failure stays in the store until the next run. */
  run(): Promise<void> {
    const { store } = this.context;
    return this.enqueue(async () => {
      try {
        await this.sweepAll();
        store.dispatch(sweepChanged(null));
      } catch (error) {
        store.dispatch(sweepChanged({ failure: errorText(error) }));
      }
    });
  }

  dispose(): void {
    this.disposed = true;
  }

  private async sweepAll(): Promise<void> {
    const { services, store } = this.context;
    let mostRows = 1;
    let shown: number | null = null;
    while (!this.disposed) {
      const rowsLeft = await services.logs.sweep();
      if (rowsLeft === null) return;
      mostRows = Math.max(mostRows, rowsLeft);
      const percent = Math.floor(100 * (1 - rowsLeft / mostRows));
      if (percent !== shown) store.dispatch(sweepChanged({ percent }));
      shown = percent;
    }
  }
}
