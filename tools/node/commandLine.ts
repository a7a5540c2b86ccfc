import type { Bounds } from '../../src/constants/limits';
import { errorText } from '../../src/services/errorText';
import type { Parsed } from '../../src/values/input/parsed';
import { parseInteger } from '../../src/values/input/typedNumber';

/** The value, or an error that names the argument. */
export function required<T>(name: string, parsed: Parsed<T>): T {
  if (!parsed.ok) throw new Error(`${name}: ${parsed.error}`);
  return parsed.value;
}

export function integerArgument(name: string, text: string, bounds: Bounds): number {
  return required(name, parseInteger(text, bounds));
}

/** Ends with a message and the usage in place of a stack trace. */
export function runCommand(main: () => Promise<void>, usage: string = ''): void {
  // The reader of a pipe, such as `head`, may leave first.
  process.stdout.on('error', () => process.exit());
  main().catch((error: unknown) => {
    console.error(`${errorText(error)}\n${usage}`.trimEnd());
    process.exit(2);
  });
}
