import type { ReactNode } from 'react';

import { Banner } from '../ui/Banner';

/** Stands on the button that starts a search, so that it is never scrolled out of sight. */
export function LatchNote(): ReactNode {
  return <Banner tone="notice" message="On a few devices, a read clears a latch or queue." />;
}
