import type { Clock } from '../../src/modbus/link/clock';
import type { Lifecycle } from '../../src/services/lifecycle';

/** React Native's timers on Android: none fires in the background, and the overdue ones all fire on return. */
export function frameClock(clock: Clock, lifecycle: Lifecycle): Clock {
  const overdue = new Set<() => void>();
  const drawFrame = (): void => {
    if (lifecycle.visibility() === 'background') return;
    for (const fire of overdue) if (overdue.delete(fire)) fire();
  };
  lifecycle.onChange(() => clock.after(0, drawFrame));
  return {
    now: () => clock.now(),
    wall: () => clock.wall(),
    after(ms, action) {
      const fire = (): void => action();
      const cancel = clock.after(ms, () => {
        overdue.add(fire);
        drawFrame();
      });
      return () => {
        cancel();
        overdue.delete(fire);
      };
    },
  };
}
