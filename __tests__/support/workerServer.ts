import { spawn } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import type { Socket } from 'node:net';
import path from 'node:path';
import { createInterface } from 'node:readline';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');

export interface WorkerServer {
  pid: number;
  apiUrl: string;
  controlUrl: string;
}

async function startServer(): Promise<WorkerServer> {
  const child = spawn(process.execPath, ['--import', 'tsx', 'test/serve.ts'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, PORT: '0' },
    // An inherited stderr would hold the worker's pipe open, and Jest could not exit.
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  child.stderr.pipe(process.stderr);
  const outputLines = createInterface(child.stdout);
  const addressLine = await new Promise<string>((resolve, reject) => {
    outputLines.once('line', resolve);
    child.once('exit', (code) =>
      reject(new Error(`server/test/serve.ts exited with code ${code}`)),
    );
  });
  outputLines.on('line', (line) => {
    // A test that calls `server.stopSmtp` expects this error.
    if (!line.includes('"code":"mail_unavailable"')) process.stderr.write(`${line}\n`);
  });
  // The server outlives this test file. setup/globalTeardown.js stops it.
  for (const handle of [child, child.stdout as Socket, child.stderr as Socket]) handle.unref();
  return { ...JSON.parse(addressLine), pid: child.pid };
}

/** Returns this Jest worker's server, which the first test file that needs it starts. */
export async function getWorkerServer(): Promise<WorkerServer> {
  const recordPath = `${process.env.TEST_SERVER_DIRECTORY}/${process.env.JEST_WORKER_ID}.json`;
  if (!existsSync(recordPath)) writeFileSync(recordPath, JSON.stringify(await startServer()));
  return JSON.parse(readFileSync(recordPath, 'utf8'));
}
