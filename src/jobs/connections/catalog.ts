import { deviceRemoved, deviceSaved } from '../../reducers/devices';
import { selectDevice } from '../../reducers/store';
import { errorText } from '../../services/errorText';
import { serialQueue } from '../../services/serialQueue';
import type { ConnectionSettings, Device, LastStatus } from '../../types/model';
import { sameTarget } from '../../values/input/describeTarget';
import type { JobContext } from '../context';
import { Session } from '../polling/session';
import { copyOf, type DeviceEdit, newDevice } from './deviceEdits';

/** The saved connections. An edit goes to the database, then to the running session, then to the store. */
export class Catalog {
  private readonly sessions = new Map<string, Session>();
  private readonly enqueue = serialQueue();

  constructor(private readonly context: JobContext) {}

  session(id: string): Session {
    const session: Session =
      this.sessions.get(id) ??
      new Session(this.context, this.get(id), (status) => this.saveStatus(session.device, status));
    this.sessions.set(id, session);
    return session;
  }

  add(settings: ConnectionSettings): Promise<Device> {
    return this.enqueue(() => this.save(newDevice(settings, this.context.services.clock.wall())));
  }

  duplicate(id: string): Promise<Device> {
    return this.enqueue(() => this.save(copyOf(this.get(id), this.context.services.clock.wall())));
  }

  edit(id: string, edit: DeviceEdit): Promise<Device> {
    return this.enqueue(() => this.save(edit(this.get(id))));
  }

  remove(id: string): Promise<void> {
    const { services, store } = this.context;
    return this.enqueue(async () => {
      this.sessions.get(id)?.stop();
      await services.devices.remove(id);
      this.sessions.get(id)?.dispose();
      this.sessions.delete(id);
      store.dispatch(deviceRemoved(id));
      services.files.remove(id);
    });
  }

  dispose(): void {
    for (const session of this.sessions.values()) session.dispose();
    this.sessions.clear();
  }

  private find(id: string): Device | undefined {
    return selectDevice(this.context.store.getState(), id);
  }

  private get(id: string): Device {
    const device = this.find(id);
    if (!device) throw new Error('This connection has been deleted');
    return device;
  }

  private async save(device: Device): Promise<Device> {
    const previous = this.find(device.id);
    await this.context.services.devices.save(device, previous);
    this.sessions.get(device.id)?.update(device);
    this.context.store.dispatch(deviceSaved({ device, previous }));
    return device;
  }

  private saveStatus(polled: Device, lastStatus: LastStatus): void {
    this.enqueue(async () => {
      const device = this.find(polled.id);
      if (device && sameTarget(device.target, polled.target)) await this.save({ ...device, lastStatus });
    }).catch((error: unknown) =>
      this.context.services.notify('error', `Could not save: ${errorText(error)}`),
    );
  }
}
