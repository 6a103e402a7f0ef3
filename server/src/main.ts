import { createApp } from './app.js';
import { runCleanupJobs } from './cleanup.js';
import { runEntryPoint } from './common/operatorError.js';
import { parseConfig } from './config.js';
import { assertDatabaseMigrated } from './db/migrate.js';
import { createDependencies } from './dependencies.js';
import { startServer, waitForShutdownSignal } from './server.js';

await runEntryPoint(async () => {
  const shutdownSignal = waitForShutdownSignal();
  const dependencies = createDependencies(parseConfig(process.env));
  await assertDatabaseMigrated(dependencies.config.DATABASE_URL);
  const server = await startServer(createApp(dependencies), dependencies);
  // An instance that restarts more often than the cleanup interval would otherwise never clean up.
  await runCleanupJobs(dependencies);
  await shutdownSignal;
  await server.stop();
});
