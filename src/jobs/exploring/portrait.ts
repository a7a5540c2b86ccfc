import { discoverSunSpec, isIgnored } from '../../maps/sunspec/discover';
import { sunSpecBlocks, type SunSpecModel } from '../../maps/sunspec/sunSpecModel';
import { identify, type Identity } from '../../modbus/client/identify';
import type { Failure } from '../../modbus/messages/failure';
import { NOT_AVAILABLE } from '../../values/codecs/codec';
import { rowsOf } from '../../values/registers/rows';
import { valueOf } from '../../values/registers/shownValue';
import type { Visit } from './visit';

const COMMON_MODEL = 1;
const TITLE_POINTS = ['Manufacturer', 'Model', 'Version'];

/** What a unit says about itself. */
export interface Portrait extends Identity {
  models: SunSpecModel[];
  /** What left open whether it has SunSpec. */
  failure: Failure | null;
}

/** Few inverters offer FC43, but all name themselves in SunSpec's first model. */
async function sunSpecTitle(visit: Visit, unitId: number, models: SunSpecModel[]): Promise<string> {
  const common = models.filter(({ id }) => id === COMMON_MODEL);
  const values = [];
  for (const block of sunSpecBlocks(common.slice(0, 1), unitId)) {
    const outcome = await visit.read(block);
    if (!outcome.ok) break;
    const rows = rowsOf({ ...block, id: '' }).filter(({ alias }) => TITLE_POINTS.includes(alias));
    values.push(...rows.map((row) => valueOf(row, outcome.cells)));
  }
  return values.flatMap((value) => (value === NOT_AVAILABLE ? [] : value.text)).join(' ');
}

/** SunSpec comes first, since some devices take seconds to get over a function code that they lack. */
export async function portray(
  visit: Visit,
  unitId: number,
  report: (soFar: Portrait) => void,
): Promise<Portrait> {
  let portrait: Portrait = { title: '', facts: [], models: [], problem: null, failure: null };
  const add = (news: Partial<Portrait>): void => report((portrait = { ...portrait, ...news }));
  report(portrait);
  const { models, problem, failure } = await discoverSunSpec(visit, unitId, (soFar) =>
    add({ models: soFar }),
  );
  add({ title: await sunSpecTitle(visit, unitId, models) });

  const identity = await visit.ask((client) => identify(client, unitId));
  if ('failure' in identity) return { ...portrait, problem, failure };
  const { title, facts } = identity;
  const lacksMarker = failure !== null && isIgnored(failure) && facts.length > 0;
  return {
    title: title || portrait.title,
    facts,
    models,
    problem: problem ?? identity.problem,
    failure: lacksMarker ? null : failure,
  };
}
