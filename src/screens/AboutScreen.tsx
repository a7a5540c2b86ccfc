import type { ReactNode } from 'react';

import { About } from '../components/About/About';

export function AboutScreen(): ReactNode {
  return <About />;
}
