import { accept, type Checked, type Parsed, reject } from '../../values/input/parsed';

/** The first faulty field stands for the line: `address: Must be from 0 to 65535`. */
export function firstProblem<T>(checked: Checked<T>): Parsed<T> {
  return checked.ok ? accept(checked.value) : reject(Object.entries(checked.errors)[0].join(': '));
}
