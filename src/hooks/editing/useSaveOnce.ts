import { useRef, useState } from 'react';

import { useAttempt } from '../useAttempt';

/** The work resolves to false if the user backed out of a question. Resolves to whether this call saved. */
type SaveOnce = (work: () => Promise<unknown>) => Promise<boolean>;

/** For a screen or sheet that closes once it has saved: only a failed save can be tried again. */
export function useSaveOnce(): [isTaken: boolean, saveOnce: SaveOnce] {
  const attempt = useAttempt();
  const [isTaken, setTaken] = useState(false);
  // A second tap can come before the next render.
  const taken = useRef(false);
  const take = (value: boolean): void => setTaken((taken.current = value));

  const saveOnce: SaveOnce = async (work) => {
    if (taken.current) return false;
    take(true);
    let saved = false;
    await attempt('save', async () => (saved = (await work()) !== false));
    take(saved);
    return saved;
  };
  return [isTaken, saveOnce];
}
