import type { Poll } from '../../reducers/polls';
import { type AppState, selectPoll } from '../../reducers/store';
import type { Notice } from '../../services/background/backgroundService';
import type { Connection } from '../../types/model';
import { countText } from '../../values/numbers/counts';

/** A poll that waits for the network counts: the service could not be started again from the background. */
export function polledConnections(state: AppState): Connection[] {
  return state.connections.filter(({ id }) => {
    const { status } = selectPoll(state, id);
    return status === 'polling' || status === 'paused';
  });
}

function figuresText({ status, log, counters }: Poll): string {
  const logging = log ? `${countText(log.rowCount, 'row')} logged` : 'Not logging';
  const figures = `${logging} · ${countText(counters.err, 'error')}`;
  return status === 'paused' ? `Paused · ${figures}` : figures;
}

export function noticeOf(state: AppState): Notice {
  const polled = polledConnections(state);
  const figures = ({ id }: Connection): string => figuresText(selectPoll(state, id));
  if (polled.length === 1) return { title: `Polling ${polled[0].name}`, text: figures(polled[0]) };
  return {
    title: `Polling ${countText(polled.length, 'connection')}`,
    text: polled.map((connection) => `${connection.name}: ${figures(connection)}`).join('\n'),
  };
}
