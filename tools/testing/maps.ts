import { draftMap } from '../../src/maps/import/draft';
import { openMap } from '../../src/maps/import/openMap';
import { previewMap } from '../../src/maps/import/preview';
import { questionsOf } from '../../src/maps/import/questions';
import { TABLES } from '../../src/values/registers/addressing';

/** `HR0 Voltage uint16 x/10 V`. */
export function valueText({ functionCode, address, settings: s, unitId }) {
  const scaledBy = s.scaleRegister !== undefined && `by ${s.scaleRegister}`;
  const parts = [s.alias, s.displayMode, s.formula, s.unit, s.showAs, s.names, scaledBy];
  const unit = unitId === undefined ? '' : `U${unitId}.`;
  return [unit + TABLES[functionCode].short + address, ...parts].filter(Boolean).join(' ');
}

/** Takes someone else's map, as lines, text or bytes, all the way to its preview. */
export async function imported(source, answers = {}) {
  const opened = await openMap(Array.isArray(source) ? source.join('\n') : source);
  if (!opened.ok) return { error: opened.error };
  if (opened.value.kind === 'own') return { own: opened.value.map };
  const { sheets } = opened.value;
  const draft = draftMap(sheets[0]);
  if (!draft.ok) return { error: draft.error, sheets };
  const { rows, skipped } = previewMap(draft.value, answers);
  const questions = questionsOf(draft.value, answers);
  return {
    sheets,
    draft: draft.value,
    rows,
    questions,
    asked: questions.map(({ id }) => id),
    values: rows.map(({ value }) => valueText(value)),
    skipped: skipped.map(({ line, reason }) => `${line}: ${reason}`),
  };
}
