import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const PROJECT_ROOT = path.join(__dirname, '..');

/** Runs the Expo CLI offline for the production variant. Throws if it fails. */
export function runExpo(cliArguments: string[], projectDirectory = PROJECT_ROOT): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: projectDirectory,
    env: { ...process.env, APP_VARIANT: '', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Runs `check` with a temporary directory. Sets the exit code to 1 if it returns any failure. */
export async function runCheck(
  name: string,
  check: (temporaryDirectory: string) => Promise<string[]>,
): Promise<void> {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), `ringlow-${name}-`));
  try {
    const failures = await check(temporaryDirectory);
    for (const failure of failures) console.error(`FAIL ${failure}`);
    if (failures.length > 0) process.exitCode = 1;
    else console.log(`The ${name} check passed`);
  } finally {
    rmSync(temporaryDirectory, { recursive: true, force: true });
  }
}
