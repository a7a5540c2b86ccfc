import { type ReactNode, useMemo, useState } from 'react';

import type { MapSheet } from '../../maps/columns/mapSheet';
import { draftMap } from '../../maps/import/draft';
import type { Answers } from '../../maps/import/questions';
import type { ConnectionSettings } from '../../types/model';
import { countText } from '../../values/numbers/counts';
import { MapBand, type OpenedProps } from './MapBand';
import { type Picks, PreviewStep, UNTOUCHED } from './preview/PreviewStep';
import { QuestionsStep } from './questions/QuestionsStep';
import { SheetFields } from './questions/SheetFields';
import { useBackStep } from './useBackStep';
import { useFinish } from './useFinish';

/** Someone else's map: first the questions, then the preview. Going back and forth loses nothing. */
export function OtherMap(props: OpenedProps & { sheets: MapSheet[] }): ReactNode {
  const { connection, fileName } = props;
  const [sheets, setSheets] = useState(props.sheets);
  const [sheetIndex, setSheetIndex] = useState(0);
  const [answers, setAnswers] = useState<Answers>({});
  const [device, setDevice] = useState<ConnectionSettings | null>(connection ?? null);
  const [picks, setPicks] = useState<Picks>(UNTOUCHED);
  const [isPreview, setPreview] = useState(false);
  const finish = useFinish(connection);

  const hasWork =
    sheets !== props.sheets ||
    Object.keys(answers).length > 0 ||
    picks !== UNTOUCHED ||
    device !== (connection ?? null);
  const question = useBackStep(hasWork && !isPreview, isPreview ? () => setPreview(false) : props.onBack);

  const sheet = sheets[sheetIndex];
  const draft = useMemo(() => draftMap(sheet), [sheet]);
  // An answer holds only for the cells that it was given for.
  const chooseSheet = (index: number): void => {
    if (index === sheetIndex) return;
    setSheetIndex(index);
    setAnswers({});
    setPicks({ ...picks, unticked: UNTOUCHED.unticked });
  };
  const changeColumns = (changed: MapSheet): void => {
    setSheets(sheets.map((other) => (other === sheet ? changed : other)));
    setAnswers({});
  };

  return (
    <>
      {isPreview && draft.ok ? (
        <PreviewStep
          draft={draft.value}
          answers={answers}
          connection={connection}
          device={device}
          picks={picks}
          onChange={(changes) => setPicks((last) => ({ ...last, ...changes }))}
          onFinish={(blocks) =>
            finish(
              { blocks },
              { ...device, name: fileName?.replace(/\.\w+$/, '') ?? '', defaultUnit: blocks[0].unitId },
            )
          }
        />
      ) : (
        <QuestionsStep
          draft={draft}
          answers={answers}
          device={device}
          isSaved={connection !== undefined}
          onAnswers={setAnswers}
          onDevice={setDevice}
          onDone={() => setPreview(true)}
        >
          <MapBand fileName={fileName} detail={countText(sheet.rows.length, 'row')} />
          <SheetFields
            sheets={sheets}
            index={sheetIndex}
            hasError={!draft.ok}
            onChoose={chooseSheet}
            onChange={changeColumns}
          />
        </QuestionsStep>
      )}
      {question}
    </>
  );
}
