import { type ReactNode, useState } from 'react';

import type { MapSheet } from '../../maps/columns/mapSheet';
import type { ConnectionSettings } from '../../types/model';
import { countText } from '../../values/numbers/counts';
import { useBackStep } from '../dialogs/useBackStep';
import { MapBand, type OpenedProps } from './MapBand';
import { type Picks, UNTOUCHED } from './preview/picks';
import { PreviewStep } from './preview/PreviewStep';
import { QuestionsStep } from './questions/QuestionsStep';
import { SheetFields } from './questions/SheetFields';
import { useSheets } from './useSheets';

/** Someone else's map: first the questions, then the preview. Going back and forth loses nothing. */
export function OtherMap(props: OpenedProps & { sheets: MapSheet[] }): ReactNode {
  const { connection = null, fileName } = props;
  const sheets = useSheets(props.sheets);
  const { draft, answers, index } = sheets;
  const [device, setDevice] = useState<ConnectionSettings | null>(connection);
  const [picksBySheet, setPicksBySheet] = useState<Partial<Record<number, Picks>>>({});
  const [isPreview, setPreview] = useState(false);

  const hasWork = sheets.isTouched || Object.keys(picksBySheet).length > 0 || device !== connection;
  const question = useBackStep({
    losesWork: hasWork && !isPreview,
    stepBack: isPreview ? () => setPreview(false) : props.onBack,
  });

  const changePicks = (changes: Partial<Picks>): void =>
    setPicksBySheet((last) => ({ ...last, [index]: { ...UNTOUCHED, ...last[index], ...changes } }));
  const name = fileName?.replace(/\.\w+$/, '') ?? '';
  return (
    <>
      {isPreview && draft.ok ? (
        <PreviewStep
          draft={draft.value}
          answers={answers}
          connection={props.connection}
          device={device}
          picks={picksBySheet[index] ?? UNTOUCHED}
          onChange={changePicks}
          onFinish={(blocks) =>
            props.onFinish({ blocks }, { ...device, name, defaultUnit: blocks[0].unitId })
          }
        />
      ) : (
        <QuestionsStep
          draft={draft}
          answers={answers}
          device={device}
          isSaved={connection !== null}
          onAnswer={sheets.answer}
          onDevice={setDevice}
          onDone={() => setPreview(true)}
        >
          <MapBand fileName={fileName} detail={countText(sheets.all[index].rows.length, 'row')} />
          <SheetFields sheets={sheets} />
        </QuestionsStep>
      )}
      {question}
    </>
  );
}
