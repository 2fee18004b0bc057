import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { homedir, networkInterfaces } from 'node:os';
import { join } from 'node:path';

const ENVIRONMENTS_DIRECTORY =
  process.env.PYTHON_ENVIRONMENTS_DIRECTORY ??
  join(process.env.XDG_CACHE_HOME ?? join(homedir(), '.cache'), 'music-server-remote');

function assertNetworkIsolation() {
  const interfaceNames = Object.keys(networkInterfaces()).join(', ');
  if (interfaceNames !== 'lo') {
    throw new Error(
      `Expected only the interface "lo", found "${interfaceNames}". Use "npm run test:integration".`,
    );
  }
}

/** Starts Python from the virtual environment of `tests/integration/<environmentName>`. */
export function startPythonProcess(environmentName: string, commandArguments: string[]) {
  assertNetworkIsolation();
  const pythonPath = join(ENVIRONMENTS_DIRECTORY, environmentName, 'bin', 'python');
  if (!existsSync(pythonPath)) {
    throw new Error(`"${pythonPath}" does not exist. docs/development.md shows how to create it.`);
  }

  const childProcess = spawn(pythonPath, commandArguments);
  const exited = once(childProcess, 'exit');
  let errorOutput = '';
  childProcess.stderr.on('data', (chunk: Buffer) => (errorOutput += chunk.toString()));

  return {
    childProcess,
    getErrorOutput: () => errorOutput,
    async stop() {
      childProcess.kill('SIGKILL');
      await exited;
    },
  };
}
