import type { ReactNode } from 'react';

import { useForm } from '../../../hooks/editing/useForm';
import type { Block, Connection } from '../../../types/model';
import { addBlocks } from '../../../values/connections/connectionEdits';
import { unitWord } from '../../../values/connections/describeTarget';
import { planCopies, type UnitCopies } from '../../../values/connections/unitCopies';
import { blocksOfUnit, unitTitle } from '../../../values/connections/units';
import { unitBoundsOf } from '../../../values/input/connectionForm';
import { checkFields, type Parsed } from '../../../values/input/parsed';
import { parseIntegerList } from '../../../values/input/typedList';
import { TextField } from '../../forms/TextField';
import { SwitchPill } from '../../ui/SwitchPill';
import { EditSheet } from '../EditSheet';
import { blockTitle } from './BlockHeader';

interface Props {
  connection: Connection;
  block: Block;
  onClose(): void;
}

const BLANK = { units: '', isWholeUnit: false };

export function CopySheet({ connection, block, onClose }: Props): ReactNode {
  const { type } = connection.target;
  const siblings = blocksOfUnit(connection, block.unitId);
  const plan = ({ units, isWholeUnit }: typeof BLANK): Parsed<UnitCopies> => {
    const unitIds = parseIntegerList(units, unitBoundsOf(connection.target), true);
    return unitIds.ok ? planCopies(connection, isWholeUnit ? siblings : [block], unitIds.value) : unitIds;
  };
  const form = useForm(BLANK, (draft) => checkFields({ units: plan(draft) }));
  const { draft } = form;
  const planned = plan(draft);
  const outcome = planned.ok ? planned.value.summary : planned.error;
  return (
    <EditSheet
      connectionId={connection.id}
      title={`Copy ${draft.isWholeUnit ? unitTitle(connection, block.unitId) : blockTitle(block)}`}
      saveLabel="Copy"
      form={form}
      edit={({ units }) => addBlocks(units.blocks)}
      onClose={onClose}
    >
      {() => (
        <>
          <TextField
            autoFocus
            label={`To ${unitWord(type).toLowerCase()} IDs`}
            keys="list"
            hint={draft.units === '' ? 'A list or a range, such as 2-6 or 2, 5, 9.' : outcome}
            {...form.bind('units')}
          />
          {siblings.length > 1 && (
            <SwitchPill
              inset
              label={`All ${siblings.length} blocks of ${unitWord(type).toLowerCase()} ${block.unitId}`}
              {...form.bind('isWholeUnit')}
            />
          )}
        </>
      )}
    </EditSheet>
  );
}
