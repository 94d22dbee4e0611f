import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { delimiter, resolve } from 'node:path';

type RunOptions = {
  cwd?: string;
  /** Shows errors only. An export otherwise lists every picture. */
  quiet?: boolean;
};

/** Runs a command line with the project's tools on the path, and throws if it fails. */
export async function run(
  command: string,
  env: Record<string, string> = {},
  { cwd, quiet }: RunOptions = {},
): Promise<void> {
  const child = spawn(command, {
    cwd,
    shell: true,
    stdio: ['inherit', quiet ? 'ignore' : 'inherit', 'inherit'],
    env: {
      ...process.env,
      PATH: resolve('node_modules/.bin') + delimiter + process.env.PATH,
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      ...env,
    },
  });
  const [code] = await once(child, 'exit');
  if (code !== 0) throw new Error(`Failed: ${command}`);
}
