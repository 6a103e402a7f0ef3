import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { mapValues } from 'es-toolkit';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';
import type { Config } from '../../src/config.js';

const ENTRY_PATH = fileURLToPath(new URL('../../src/main.ts', import.meta.url));

/** Runs the production entry in a child process, at most until the current test ends. */
export async function startServerProcess(config: Config) {
  const child = spawn(process.execPath, ['--import', 'tsx', ENTRY_PATH], {
    env: mapValues({ ...config, LOG_LEVEL: 'info' }, String),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');

  async function kill() {
    child.kill('SIGKILL');
    await exit;
  }
  onTestFinished(kill);

  const [startLine] = (await once(createInterface(child.stdout), 'line')) as [string];
  const { port } = JSON.parse(startLine) as { port: number };
  return { api: supertest(`http://${config.HOST}:${port}`), kill };
}
