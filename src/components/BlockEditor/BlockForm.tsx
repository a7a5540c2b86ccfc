import type { ReactNode } from 'react';

import { useConnectionChanges } from '../../hooks/editing/useConnectionChanges';
import { useForm } from '../../hooks/editing/useForm';
import { codeLabel, isBitCode, MAX_QUANTITY } from '../../modbus/pdu/pdu';
import type { Block, BlockSettings, Connection } from '../../types/model';
import {
  addBlock,
  changeBlock,
  type ConnectionEdit,
  replaceBlock,
  withSettings,
} from '../../values/connections/connectionEdits';
import { unitWord } from '../../values/connections/describeTarget';
import { POLLING_OFF } from '../../values/connections/units';
import { type BlockDraft, checkBlock } from '../../values/input/blockForm';
import { unitBoundsOf } from '../../values/input/connectionForm';
import { parseInteger } from '../../values/input/typedNumber';
import { manualSpanText, READ_CODES, spanText, TABLES } from '../../values/registers/addressing';
import { DEFAULT_MODE, MODES } from '../../values/registers/displayModes';
import { agrees, type Ask } from '../dialogs/useQuestion';
import { MODE_CHOICES } from '../forms/choices';
import { Editor } from '../forms/Editor';
import { Fields } from '../forms/Fields';
import { SelectField } from '../forms/SelectField';
import { TextField } from '../forms/TextField';
import { shortName } from '../ui/shortName';
import { AddressHint } from './AddressHint';
import { dropQuestion, hideQuestion, repeatQuestion, tableQuestion } from './blockQuestions';

const CODE_CHOICES = READ_CODES.map((code) => ({
  value: code,
  label: `${codeLabel(code)} ${TABLES[code].name}`,
}));

function draftOf(connection: Connection, block: Block | undefined): BlockDraft {
  return {
    unitId: String(block?.unitId ?? connection.defaultUnit),
    functionCode: block?.functionCode ?? 3,
    startAddress: String(block?.startAddress ?? 0),
    quantity: String(block?.quantity ?? 1),
    displayMode: block?.displayMode ?? DEFAULT_MODE,
  };
}

function unitHint(connection: Connection, typed: string): string | undefined {
  const unitId = parseInteger(typed, unitBoundsOf(connection.target));
  const unit = unitId.ok ? connection.units[unitId.value] : undefined;
  return unit && [shortName(unit.name), unit.isOff && POLLING_OFF].filter(Boolean).join(' · ');
}

function rangeHint({ functionCode, startAddress, quantity }: BlockSettings): string {
  const manual = manualSpanText(functionCode, startAddress, quantity);
  return `Reads ${spanText(startAddress, quantity)} on the wire, which manuals write as ${manual}.`;
}

function modeHint({ displayMode, quantity }: BlockSettings): string | undefined {
  const { words } = MODES[displayMode];
  return quantity % words === 0
    ? undefined
    : `Each value takes ${words} registers, so make the quantity a multiple of ${words}.`;
}

/** Asks before any register's settings are moved, dropped or hidden. Null if the user backs out. */
async function agreedEdit(block: Block, settings: BlockSettings, ask: Ask): Promise<ConnectionEdit | null> {
  const question = tableQuestion(block, settings);
  const moves = question ? await ask(question) : 'yes';
  if (moves === 'no') return replaceBlock(block.id, settings);
  const isAgreed =
    moves === 'yes' &&
    (await agrees(ask, dropQuestion(block, settings))) &&
    (await agrees(ask, hideQuestion(block, withSettings(block, settings))));
  return isAgreed ? changeBlock(block.id, settings) : null;
}

export function BlockForm({
  connection,
  block,
}: {
  connection: Connection;
  block: Block | undefined;
}): ReactNode {
  const changes = useConnectionChanges();
  const { target } = connection;
  const form = useForm(draftOf(connection, block ?? connection.blocks.at(-1)), (draft) =>
    checkBlock(draft, target),
  );
  const { draft } = form;
  const checked = checkBlock(draft, target);

  const save = async (settings: BlockSettings, ask: Ask): Promise<boolean> => {
    if (!(await agrees(ask, repeatQuestion(connection, block, settings)))) return false;
    const edit = block ? await agreedEdit(block, settings, ask) : addBlock(settings);
    if (edit) await changes.edit(connection.id, edit);
    return edit !== null;
  };

  return (
    <Editor form={form} save={save}>
      <Fields>
        <TextField
          label={`${unitWord(target.type)} ID`}
          keys="digits"
          hint={unitHint(connection, draft.unitId)}
          {...form.bind('unitId')}
        />
        <SelectField label="Function code" choices={CODE_CHOICES} {...form.bind('functionCode')} />
        <TextField
          label="Start address"
          keys="symbols"
          hint={checked.ok ? rangeHint(checked.value) : 'Counted from 0, as on the wire.'}
          {...form.bind('startAddress')}
        />
        <AddressHint typed={draft.startAddress} onAccept={form.change} />
        <TextField
          label="Quantity"
          keys="digits"
          hint={`1 to ${MAX_QUANTITY[draft.functionCode]}`}
          {...form.bind('quantity')}
        />
        {!isBitCode(draft.functionCode) && (
          <SelectField
            label="Display mode"
            choices={MODE_CHOICES}
            hint={checked.ok ? modeHint(checked.value) : undefined}
            {...form.bind('displayMode')}
          />
        )}
      </Fields>
    </Editor>
  );
}
