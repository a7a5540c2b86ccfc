import type { Lifecycle } from '../lifecycle';
import type { Notify, ToastKind } from '../toast';

/** As many as one toast can hold on a small phone. */
const MAX_HELD = 4;

export interface Messages {
  /** In the background, and until the first `showHeldMessages`, the message is held. */
  notify: Notify;
  /** Shows the held messages as one, if the app is in front. */
  showHeldMessages(): void;
}

export function holdInBackground(lifecycle: Lifecycle, show: Notify): Messages {
  let held: { kind: ToastKind; text: string }[] = [];
  let canShow = false;
  const isAway = (): boolean => lifecycle.visibility() === 'background';
  return {
    notify(kind, text) {
      // What the return itself raises joins the held messages, which would otherwise replace it.
      if (canShow && !isAway() && held.length === 0) return show(kind, text);
      held = [...held.filter((message) => message.text !== text), { kind, text }];
      if (held.length <= MAX_HELD) return;
      const leastNeeded = held.find((message) => message.kind !== 'error') ?? held[0];
      held = held.filter((message) => message !== leastNeeded);
    },
    showHeldMessages() {
      canShow = true;
      if (isAway() || held.length === 0) return;
      const kinds = new Set(held.map(({ kind }) => kind));
      const gravest = (['error', 'info'] as const).find((kind) => kinds.has(kind)) ?? 'success';
      show(gravest, held.map(({ text }) => text).join('\n\n'));
      held = [];
    },
  };
}
