import type { Connection, Target } from '../../types/model';
import { endpointText } from '../input/typedHost';
import { parseLabel } from '../input/typedText';
import { describeTarget, unitWord } from './describeTarget';

/** For a connection that the user did not name. Slaves share a line, so the target alone is not enough. */
export function defaultName(target: Target, defaultUnit: number): string {
  if (target.type === 'tcp') return endpointText(target.host, target.port);
  return `${unitWord('rtu')} ${defaultUnit}, ${describeTarget(target)}`;
}

export function copyName(name: string): string {
  const longer = parseLabel(`${name} copy`);
  return longer.ok ? longer.value : name;
}

/** Empty for a name that the app made up. That must follow the target, or it would name another device. */
export function typedName({
  name,
  target,
  defaultUnit,
}: Pick<Connection, 'name' | 'target' | 'defaultUnit'>): string {
  const original = name.replace(/( copy)+$/, '');
  return [describeTarget(target), defaultName(target, defaultUnit)].includes(original) ? '' : name;
}
