import { connectionRemoved, connectionSaved } from '../../reducers/connections';
import { selectConnection } from '../../reducers/store';
import { serialQueue } from '../../services/serialQueue';
import type { Connection, ConnectionContents, ConnectionSettings } from '../../types/model';
import { copyOf, type ConnectionEdit, newConnection } from '../../values/connections/connectionEdits';
import type { JobContext } from '../context';
import { Sweeper } from '../logging/sweeper';
import { Session } from '../polling/session';

/** The saved connections. An edit goes to the database, then to the running session, then to the store. */
export class Catalog {
  readonly sweeper: Sweeper;

  private readonly sessions = new Map<string, Session>();
  private readonly enqueue = serialQueue();

  constructor(private readonly context: JobContext) {
    this.sweeper = new Sweeper(context);
  }

  session(id: string): Session {
    const session = this.sessions.get(id) ?? new Session(this.context, this.get(id));
    this.sessions.set(id, session);
    return session;
  }

  add(settings: ConnectionSettings, contents?: ConnectionContents): Promise<Connection> {
    return this.enqueue(() =>
      this.save(newConnection(settings, this.context.services.clock.wall(), contents)),
    );
  }

  duplicate(id: string): Promise<Connection> {
    return this.enqueue(() => this.save(copyOf(this.get(id), this.context.services.clock.wall())));
  }

  edit(id: string, edit: ConnectionEdit): Promise<Connection> {
    return this.enqueue(() => this.save(edit(this.get(id))));
  }

  /** The connection leaves the list at once, and other edits go on. Resolves when the sweep has ended. */
  async remove(id: string): Promise<void> {
    const { services, store } = this.context;
    await this.enqueue(async () => {
      this.sessions.get(id)?.log.end('info', 'the connection was deleted');
      this.sessions.get(id)?.stop();
      services.files.remove(id);
      await services.connections.remove(id);
      this.sessions.get(id)?.dispose();
      this.sessions.delete(id);
      store.dispatch(connectionRemoved(id));
    });
    await this.sweeper.run();
  }

  dispose(): void {
    this.sweeper.dispose();
    for (const session of this.sessions.values()) session.dispose();
    this.sessions.clear();
  }

  private find(id: string): Connection | undefined {
    return selectConnection(this.context.store.getState(), id);
  }

  private get(id: string): Connection {
    const connection = this.find(id);
    if (!connection) throw new Error('This connection has been deleted');
    return connection;
  }

  private async save(connection: Connection): Promise<Connection> {
    const previous = this.find(connection.id);
    await this.context.services.connections.save(connection, previous);
    if (previous) this.session(connection.id).update(connection);
    this.context.store.dispatch(connectionSaved({ connection, previous }));
    return connection;
  }
}
