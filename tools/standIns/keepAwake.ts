/** The Android half of expo-keep-awake. Its tags outlive the activity, whose window holds the flag. */
export class KeepAwakeStandIn {
  window: { keepsScreenOn: boolean } | null = { keepsScreenOn: false };
  private readonly tags = new Set<string>();

  async activate(tag: string): Promise<void> {
    this.setFlagIf(this.tags.size === 0, true);
    this.tags.add(tag);
  }

  async deactivate(tag: string): Promise<void> {
    this.setFlagIf(this.tags.size === 1 && this.tags.has(tag), false);
    this.tags.delete(tag);
  }

  private setFlagIf(changes: boolean, on: boolean): void {
    if (!this.window) throw new Error('The current activity is no longer available');
    if (changes) this.window.keepsScreenOn = on;
  }
}
