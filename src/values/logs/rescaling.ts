import { isBitCode } from '../../modbus/pdu/pdu';
import type { Block } from '../../types/model';
import { registerKey } from '../registers/addressing';
import { type Row, rowAt, rowsOf } from '../registers/rows';

function formulaText({ block, address, formula }: Row): string | undefined {
  return formula ? block.registers[address]?.formula.replace(/\s/g, '') : undefined;
}

/** A code with a name is logged raw, and one without is scaled. */
function sameUnscaledCodes({ formula, scaleRegister, names }: Row, other: Row): boolean {
  if (!formula && scaleRegister === null) return true;
  return names.size === other.names.size && [...names.keys()].every((code) => other.names.has(code));
}

export function sameScale(a: Row, b: Row): boolean {
  return (
    a.address === b.address &&
    a.mode === b.mode &&
    a.codec === b.codec &&
    a.width === b.width &&
    a.scaleRegister === b.scaleRegister &&
    a.notAvailable?.text === b.notAvailable?.text &&
    a.unit === b.unit &&
    formulaText(a) === formulaText(b) &&
    sameUnscaledCodes(a, b)
  );
}

/** The rows in which these blocks read the same register. */
function rowsLike({ block, address }: Row, blocks: Block[]): Row[] {
  return blocks
    .filter(({ unitId, functionCode }) => unitId === block.unitId && functionCode === block.functionCode)
    .flatMap((other) => rowAt(other, address) ?? []);
}

/**
 * The first register to which an edit gives another mode, kind, scale, unit or "not available" than it was logged with.
 * `logged` holds every version of a block in the log, as a register can leave and come back.
 */
export function rescaledRegister(logged: Iterable<Block>, before: Block[], after: Block[]): string | null {
  const replaced = [...logged].filter((block) => !after.includes(block));
  for (const block of after) {
    if (before.includes(block) || isBitCode(block.functionCode)) continue;
    const previous = before.filter(({ id }) => id === block.id);
    const rescaled = rowsOf(block).find(
      (row) =>
        !rowsLike(row, previous).some((other) => sameScale(row, other)) &&
        rowsLike(row, replaced).some((other) => !sameScale(row, other)),
    );
    if (rescaled) return registerKey(block, rescaled.address);
  }
  return null;
}
