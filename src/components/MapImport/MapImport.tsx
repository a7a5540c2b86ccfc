import { type ReactNode, useState } from 'react';

import type { OpenedMap } from '../../maps/import/openMap';
import type { Connection } from '../../types/model';
import { AboveKeyboard } from '../forms/Fields';
import { OtherMap } from './OtherMap';
import { OwnMapStep } from './OwnMapStep';
import { SourceStep } from './SourceStep';
import { useFinish } from './useFinish';

/** With a connection it adds blocks to it. Without one it leads to the editor of a new one. */
export function MapImport({ connection }: { connection: Connection | undefined }): ReactNode {
  const [pasted, setPasted] = useState('');
  const [opened, setOpened] = useState<(OpenedMap & { fileName: string | null }) | null>(null);
  const [question, onFinish] = useFinish(connection);
  const shared = { connection, fileName: opened?.fileName ?? null, onBack: () => setOpened(null), onFinish };
  return (
    <AboveKeyboard>
      {!opened && (
        <SourceStep
          pasted={pasted}
          onPaste={setPasted}
          onOpened={(map, fileName) => setOpened({ ...map, fileName })}
        />
      )}
      {opened?.kind === 'own' && <OwnMapStep map={opened.map} {...shared} />}
      {opened?.kind === 'other' && <OtherMap sheets={opened.sheets} {...shared} />}
      {question}
    </AboveKeyboard>
  );
}
