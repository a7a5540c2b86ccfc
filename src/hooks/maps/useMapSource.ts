import { useRef, useState } from 'react';

import { MAX_MAP_BYTES } from '../../constants/limits';
import { type OpenedMap, openMap } from '../../maps/import/openMap';
import { TOO_LARGE } from '../../maps/tables/refusals';
import { errorText } from '../../services/errorText';
import { useJobs } from '../useJobs';

export interface MapSource {
  isOpening: boolean;
  /** Why the last file or text gave no map. */
  problem: { fileName: string | null; cause: string } | null;
  openFile(): void;
  openText(text: string): void;
}

/** Gets a map from the system's picker or from pasted cells, which have no file name. */
export function useMapSource(onOpened: (map: OpenedMap, fileName: string | null) => void): MapSource {
  const { pickFile, clock } = useJobs().services;
  const [isOpening, setOpening] = useState(false);
  const [problem, setProblem] = useState<MapSource['problem']>(null);
  const isBusy = useRef(false);

  const open = async (source: Uint8Array | string, fileName: string | null): Promise<void> => {
    setOpening(true);
    // A large file holds the thread, so the screen says so first.
    await new Promise<void>((resolve) => clock.after(0, resolve));
    const opened = await openMap(source);
    if (opened.ok) onOpened(opened.value, fileName);
    else setProblem({ fileName, cause: opened.error });
  };
  const alone = async (work: () => Promise<void>): Promise<void> => {
    if (isBusy.current) return;
    isBusy.current = true;
    setProblem(null);
    await work().catch((error: unknown) => setProblem({ fileName: null, cause: errorText(error) }));
    setOpening(false);
    isBusy.current = false;
  };

  return {
    isOpening,
    problem,
    openText: (text) => alone(() => open(text, null)),
    openFile: () =>
      alone(async () => {
        const file = await pickFile(MAX_MAP_BYTES);
        if (file?.bytes) await open(file.bytes, file.name);
        else if (file) setProblem({ fileName: file.name, cause: TOO_LARGE });
      }),
  };
}
