import { useMemo } from 'react';

import type { Connection, ModeId, RegisterSettings } from '../../types/model';
import { changeBlock, changeRegister, withRegister } from '../../values/connections/connectionEdits';
import {
  checkRegister,
  draftedSettings,
  type RegisterDraft,
  registerDraft,
  type RegisterPlace,
  usedFields,
} from '../../values/input/registerDraft';
import { BLANK_REGISTER, type Row, rowAt } from '../../values/registers/rows';
import { useConnectionChanges } from './useConnectionChanges';
import { type Form, useForm } from './useForm';

/** The mode picker can also change the block's mode, which is saved with the register. */
type Draft = RegisterDraft & { blockMode: ModeId };

export interface RegisterEdit {
  form: Form<Draft, RegisterSettings>;
  used: ReturnType<typeof usedFields>;
  /** The row as it would be after saving, so that the screen follows the typing. */
  drafted: Row;
  save(settings: RegisterSettings): Promise<unknown>;
}

function placeOf({ blocks }: Connection, { block, address }: Row, { blockMode }: Draft): RegisterPlace {
  return { blocks, block: { ...block, displayMode: blockMode }, address };
}

export function useRegisterEdit(connection: Connection, row: Row): RegisterEdit {
  const changes = useConnectionChanges();
  const { block, address } = row;
  const form = useForm<Draft, RegisterSettings>(
    { ...registerDraft(block.registers[address] ?? BLANK_REGISTER), blockMode: block.displayMode },
    (typed) => checkRegister(typed, placeOf(connection, row, typed)),
  );
  const { draft } = form;
  const drafted = useMemo(() => {
    const place = placeOf(connection, row, draft);
    return rowAt(withRegister(place.block, row.address, draftedSettings(draft, place)), row.address) ?? row;
  }, [connection, row, draft]);

  const save = (settings: RegisterSettings): Promise<unknown> => {
    const changeMode = changeBlock(block.id, { ...block, displayMode: draft.blockMode });
    return changes.edit(connection.id, (saved) =>
      changeRegister(block.id, address, settings)(changeMode(saved)),
    );
  };
  return { form, used: usedFields(draft, drafted.block), drafted, save };
}
