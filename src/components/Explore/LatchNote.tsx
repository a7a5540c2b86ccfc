import type { ReactNode } from 'react';

import { Banner } from '../ui/Banner';

export function LatchNote(): ReactNode {
  return (
    <Banner
      tone="notice"
      message="A search only reads"
      advice="On a few devices, though, a read clears a latched alarm or takes an event from a queue."
    />
  );
}
