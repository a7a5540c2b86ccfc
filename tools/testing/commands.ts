import { execFile, spawn } from 'node:child_process';
import { createInterface } from 'node:readline';

import { ROOT } from '../node/folders';

const nodeArgs = (file, args) => [...(file.endsWith('.ts') ? ['--import', 'tsx'] : []), file, ...args];

/** Runs one of the project's programs to its end. */
export function runProgram(file, ...args) {
  return new Promise((resolve) =>
    execFile(
      process.execPath,
      nodeArgs(file, args),
      { cwd: ROOT, timeout: 50_000 },
      (error, stdout, stderr) => resolve({ code: error?.code ?? 0, stdout, stderr }),
    ),
  );
}

/** Starts one, and gives the lines that it prints. The caller kills it. */
export function startProgram(file, ...args) {
  const child = spawn(process.execPath, nodeArgs(file, args), {
    cwd: ROOT,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const lines = createInterface(child.stdout)[Symbol.asyncIterator]();
  return { child, nextLine: async () => (await lines.next()).value };
}
