import { format } from 'date-fns/format';

import { connectionsLoaded } from '../reducers/connections';
import { pollUpdated } from '../reducers/polls';
import { preferencesChanged } from '../reducers/preferences';
import { createAppStore } from '../reducers/store';
import type { Services } from '../services';
import { errorText } from '../services/errorText';
import { ServiceKeeper } from './background/serviceKeeper';
import { Channels } from './channels/channels';
import { Conditions } from './conditions';
import { Catalog } from './connections/catalog';
import type { JobContext } from './context';
import { Scanner } from './discovery/scanner';
import { LogArchive } from './logging/logArchive';
import { Writer } from './writing/writer';

export interface Jobs extends JobContext {
  catalog: Catalog;
  writer: Writer;
  archive: LogArchive;
  scanner: Scanner;
  /** Ends every poll, write and scan. */
  dispose(): void;
}

/** A full disk must not lock the user out of the logs that they could delete. */
async function tidyLastRun({ logs, files, notify }: Services): Promise<void> {
  try {
    // Exports wait until now, as the app that one was shared with may read it much later.
    files.remove();
    const cutAt = await logs.endAbandoned();
    if (cutAt)
      notify('error', `Logging stopped on ${format(cutAt, "yyyy-MM-dd 'at' HH:mm")}: the app was closed`);
  } catch (error) {
    notify('error', `Could not tidy up storage: ${errorText(error)}`);
  }
}

export async function startJobs(services: Services): Promise<Jobs> {
  const store = createAppStore();
  store.dispatch(connectionsLoaded(await services.connections.load()));
  store.dispatch(preferencesChanged(await services.preferences.load()));
  for (const status of await services.statuses.load()) store.dispatch(pollUpdated(status));
  await tidyLastRun(services);

  const conditions = new Conditions(services, store);
  const context = {
    services,
    store,
    conditions,
    channels: new Channels(services.clock, (target) => conditions.dial(target)),
  };
  await conditions.checkNetwork();
  const catalog = new Catalog(context);
  // Takes up a delete that the last run left unfinished.
  void catalog.sweeper.run();
  const scanner = new Scanner(context);
  const serviceKeeper = services.background && new ServiceKeeper(context, catalog, services.background);
  return {
    ...context,
    catalog,
    scanner,
    writer: new Writer(context, catalog),
    archive: new LogArchive(context, catalog),
    dispose() {
      scanner.cancel('tcp');
      scanner.cancel('rtu');
      catalog.dispose();
      serviceKeeper?.dispose();
      conditions.dispose();
    },
  };
}
