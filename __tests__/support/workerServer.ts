import { spawn } from 'node:child_process';
import { existsSync, openSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');
const POLL_INTERVAL_MS = 50;

export interface WorkerServer {
  pid: number;
  apiUrl: string;
  controlUrl: string;
}

/** The server outlives a restart of its worker, so it writes to `logPath` and not to a pipe. */
async function startServer(logPath: string): Promise<WorkerServer> {
  const logDescriptor = openSync(logPath, 'w');
  const child = spawn(process.execPath, ['--import', 'tsx', 'test/serve.ts'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, PORT: '0' },
    stdio: ['ignore', logDescriptor, logDescriptor],
  });
  // setup/globalTeardown.js stops it.
  child.unref();

  while (child.exitCode === null) {
    const [addressLine] = /^\{"apiUrl".*\}$/m.exec(readFileSync(logPath, 'utf8')) ?? [];
    if (addressLine) return { ...JSON.parse(addressLine), pid: child.pid };
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(
    `server/test/serve.ts exited with code ${child.exitCode}: ${readFileSync(logPath, 'utf8')}`,
  );
}

/** Returns this Jest worker's server, which the first test file that needs it starts. */
export async function getWorkerServer(): Promise<WorkerServer> {
  const basePath = `${process.env.TEST_SERVER_DIRECTORY}/${process.env.JEST_WORKER_ID}`;
  const recordPath = `${basePath}.json`;
  if (!existsSync(recordPath)) {
    writeFileSync(recordPath, JSON.stringify(await startServer(`${basePath}.log`)));
  }
  return JSON.parse(readFileSync(recordPath, 'utf8'));
}
