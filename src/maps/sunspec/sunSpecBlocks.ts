import type { NewBlock } from '../../types/model';
import { blocksFor } from '../blocksFor';
import type { SunSpecModel } from './sunSpecModel';

/** One block a model, or several where it is longer than a request. */
export function sunSpecBlocks(models: readonly SunSpecModel[], unitId: number): NewBlock[] {
  return models.flatMap(({ values }) => blocksFor(values, { unitIds: [unitId] }));
}
