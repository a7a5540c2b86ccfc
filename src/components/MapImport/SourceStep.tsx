import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { colors } from '../../constants/colors';
import { useMapSource } from '../../hooks/maps/useMapSource';
import type { OpenedMap } from '../../maps/import/openMap';
import { useBackStep } from '../dialogs/useBackStep';
import { Fields, FORM_SCROLLING } from '../forms/Fields';
import { FormScroll } from '../forms/FormScroll';
import { TextField } from '../forms/TextField';
import { Action } from '../ui/Action';
import { Banner } from '../ui/Banner';
import { BottomBar, BottomSpace } from '../ui/BottomBar';
import { EmptyState } from '../ui/EmptyState';
import { shortName } from '../ui/shortName';

interface Props {
  pasted: string;
  onPaste(text: string): void;
  onOpened(map: OpenedMap, fileName: string | null): void;
}

export function SourceStep({ pasted, onPaste, onOpened }: Props): ReactNode {
  const { isOpening, problem, openFile, openText } = useMapSource(onOpened);
  const hasCells = pasted.trim() !== '';
  const question = useBackStep({ losesWork: hasCells });
  return (
    <>
      {problem && (
        <Banner
          tone="failure"
          message={`Could not import ${problem.fileName ? shortName(problem.fileName) : 'that'}`}
          advice={problem.cause}
        />
      )}
      <FormScroll {...FORM_SCROLLING}>
        <EmptyState
          icon="file-table-outline"
          title="Import a register map"
          advice="A CSV, TSV or .xlsx file, or a shared connection. Nothing is written to a device."
        >
          <Action
            look="filled"
            icon="folder-open-outline"
            label="Choose file"
            disabled={isOpening}
            onPress={openFile}
          />
          {isOpening && <ActivityIndicator aria-label="Reading the map" color={colors.focus} />}
        </EmptyState>
        <Fields>
          <TextField
            label="Or paste cells"
            keys="list"
            hint="Copy them from a spreadsheet, with their headings."
            value={pasted}
            error={undefined}
            refusals={0}
            onChange={onPaste}
          />
        </Fields>
        <BottomSpace />
      </FormScroll>
      {hasCells && (
        <BottomBar column>
          <Action
            look="filled"
            label="Use these cells"
            disabled={isOpening}
            onPress={() => openText(pasted)}
          />
        </BottomBar>
      )}
      {question}
    </>
  );
}
