import type { ReactNode } from 'react';

import { useRegisterEdit } from '../../hooks/editing/useRegisterEdit';
import { useNotify } from '../../hooks/useNotify';
import type { Connection, RegisterSettings } from '../../types/model';
import type { RowFilter } from '../../values/connections/rowFilter';
import { unitSettings, unitTitle } from '../../values/connections/units';
import { manualSpanText, placeText } from '../../values/registers/addressing';
import { isWritable, type Row } from '../../values/registers/rows';
import type { BitGoal } from '../../values/writes/bitWrite';
import { hideQuestion } from '../BlockEditor/blockQuestions';
import { agrees, type Ask } from '../dialogs/useQuestion';
import { Editor } from '../forms/Editor';
import { Action } from '../ui/Action';
import { HeadBand } from '../ui/Bands';
import { useWriteSheet } from '../WriteSheet/useWriteSheet';
import { BitLamps } from './BitLamps';
import { History } from './History';
import { lossQuestion } from './lossQuestion';
import { nextRow } from './nextRow';
import { NotAvailableOffer } from './NotAvailableOffer';
import { RegisterFields } from './RegisterFields';

interface Props {
  connection: Connection;
  row: Row;
  filter: RowFilter;
  /** The alias takes the keyboard at once. */
  startsTyping: boolean;
  onNext(row: Row, wasRenamed: boolean): void;
}

export function RegisterForm({ connection, row, filter, startsTyping, onNext }: Props): ReactNode {
  const notify = useNotify();
  const edit = useRegisterEdit(connection, row);
  const [writeSheet, openWriteSheet] = useWriteSheet(connection.id);
  const { form, used, drafted } = edit;
  const next = nextRow(connection, drafted, filter);
  const { block, address } = row;

  const save = async (settings: RegisterSettings, ask: Ask): Promise<boolean> => {
    for (const question of [lossQuestion(edit), hideQuestion(block, drafted.block)])
      if (!(await agrees(ask, question))) return false;
    await edit.save(settings);
    return true;
  };
  // A write uses the saved settings, which must be the ones on screen.
  const write = (goal?: BitGoal): void =>
    form.isDirty ? notify('info', 'Save your changes before writing') : openWriteSheet(row, goal);

  const place = placeText(block.functionCode, address, drafted.width);
  const manual = manualSpanText(block.functionCode, address, drafted.width);
  const live = { connectionId: connection.id, row: drafted };
  return (
    <Editor form={form} save={save} next={next && (() => onNext(next, form.draft.alias !== row.alias))}>
      <HeadBand
        icon="chart-line"
        title={row.alias || place}
        detail={[row.alias && place, manual, unitTitle(connection, block.unitId)].filter(Boolean).join(' · ')}
      >
        {isWritable(drafted) && <Action label="Write" onPress={() => write()} />}
      </HeadBand>
      <BitLamps {...live} onWrite={write} />
      <History {...live} isOff={unitSettings(connection, block.unitId).isOff} />
      {used.notAvailable && form.draft.notAvailable === '' && (
        <NotAvailableOffer
          key={`${drafted.mode?.id} ${form.draft.kind}`}
          {...live}
          onAccept={(notAvailable) => form.change({ notAvailable })}
        />
      )}
      <RegisterFields connectionId={connection.id} row={row} edit={edit} startsTyping={startsTyping} />
      {writeSheet}
    </Editor>
  );
}
