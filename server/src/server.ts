import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { runCleanupJobs } from './cleanup.js';
import { HOUR_MS } from './common/durations.js';
import { OperatorError } from './common/operatorError.js';
import type { Config } from './config.js';
import { closeDependencies, type Dependencies } from './dependencies.js';

const CLEANUP_INTERVAL_MS = HOUR_MS;
const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 50;

interface RunningServer {
  port: number;
  /** Lets requests in progress finish, for at most SHUTDOWN_TIMEOUT_MS, and closes the pool. */
  stop: () => Promise<void>;
}

export async function startServer(
  app: RequestListener,
  dependencies: Dependencies,
): Promise<RunningServer> {
  const server = createServer(app);
  const port = await bindPort(server, dependencies.config);
  const cleanupTimer = setInterval(() => void runCleanupJobs(dependencies), CLEANUP_INTERVAL_MS);
  dependencies.logger.info({ port }, 'Server started');

  async function stop(): Promise<void> {
    clearInterval(cleanupTimer);
    await drainConnections(server);
    await closeDependencies(dependencies);
    dependencies.logger.info('Server stopped');
  }

  return { port, stop };
}

/** The listeners stay registered, because npm and a terminal can each send the same signal. */
export function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
}

async function bindPort(server: Server, { PORT, HOST }: Config): Promise<number> {
  try {
    await once(server.listen(PORT, HOST), 'listening');
  } catch (error) {
    throw new OperatorError(`${(error as Error).message}. Set another PORT or HOST.`);
  }
  return (server.address() as AddressInfo).port;
}

async function drainConnections(server: Server): Promise<void> {
  // close() leaves a keep-alive connection open if its response finishes after the call.
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeoutTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(timeoutTimer);
}
