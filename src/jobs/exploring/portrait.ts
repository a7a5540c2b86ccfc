import { discoverSunSpec, type SunSpecModel } from '../../maps/sunspec/discover';
import { sunSpecBlocks } from '../../maps/sunspec/sunSpecBlocks';
import { identify, type Identity } from '../../modbus/client/identify';
import { rowsOf } from '../../values/registers/rows';
import { valueOf } from '../../values/registers/shownValue';
import { NOT_AVAILABLE } from '../../values/codecs/codec';
import type { Visit } from './visit';

const COMMON_MODEL = 1;
const TITLE_POINTS = ['Manufacturer', 'Model', 'Version'];

/** What a unit says about itself. */
export interface Portrait extends Identity {
  unitId: number;
  models: SunSpecModel[];
}

/** Few inverters offer FC43, but all name themselves in SunSpec's first model. */
async function sunSpecTitle(visit: Visit, { unitId, models }: Portrait): Promise<string> {
  const common = models.find(({ id }) => id === COMMON_MODEL);
  const block = common && sunSpecBlocks([common], unitId).at(0);
  if (!block) return '';
  const outcome = await visit.read(block);
  if (!outcome.ok) return '';
  return rowsOf({ ...block, id: '' })
    .filter(({ alias }) => TITLE_POINTS.includes(alias))
    .map((row) => valueOf(row, outcome.cells))
    .flatMap((value) => (value === NOT_AVAILABLE ? [] : value.text))
    .join(' ');
}

/** SunSpec comes first, since some devices take seconds to get over a function code that they lack. */
export async function portray(
  visit: Visit,
  unitId: number,
  report: (soFar: Portrait) => void,
): Promise<Portrait> {
  let portrait: Portrait = { unitId, title: '', facts: [], models: [], problem: null };
  const add = (news: Partial<Portrait>): void => report((portrait = { ...portrait, ...news }));
  report(portrait);
  const { problem } = await discoverSunSpec({
    read: (startAddress, quantity) => visit.read({ unitId, functionCode: 3, startAddress, quantity }),
    isCancelled: () => visit.isOver,
    onModel: (model) => add({ models: [...portrait.models, model] }),
  });
  add({ title: await sunSpecTitle(visit, portrait) });

  const identity = await visit.ask((client) => identify(client, unitId));
  if ('failure' in identity) return { ...portrait, problem };
  const title = identity.title || portrait.title;
  return { ...portrait, title, facts: identity.facts, problem: problem ?? identity.problem };
}
