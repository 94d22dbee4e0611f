import { exec } from 'node:child_process';
import { promisify } from 'node:util';

/** What one of Expo's installed tools prints with `--json`. */
export async function expoJson<T>(command: string): Promise<T> {
  const { stdout } = await promisify(exec)(`npx --no -- ${command} --json`, {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return JSON.parse(stdout) as T;
}
