/** The events of an Expo module. */
export class ModuleEvents<Events> {
  private readonly listeners = new Set<{ name: keyof Events; listener(event: never): void }>();

  addListener<Name extends keyof Events>(
    name: Name,
    listener: (event: Events[Name]) => void,
  ): { remove(): void } {
    const entry = { name, listener };
    this.listeners.add(entry);
    return { remove: () => this.listeners.delete(entry) };
  }

  protected emit<Name extends keyof Events>(name: Name, event: Events[Name]): void {
    for (const entry of [...this.listeners]) if (entry.name === name) entry.listener(event as never);
  }
}
