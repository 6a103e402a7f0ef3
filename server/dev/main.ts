import { runEntryPoint } from '../src/common/operatorError.js';
import { parseConfig } from '../src/config.js';
import { migrateDatabase } from '../src/db/migrate.js';
import { createDependencies, type Dependencies } from '../src/dependencies.js';
import { startServer, waitForShutdownSignal } from '../src/server.js';
import { seedBundledData } from './bundledData.js';
import { createDatabaseIfMissing } from './databases.js';
import { createDevApp } from './devApp.js';
import { DEV_USERS, seedDevUsers } from './devUsers.js';
import { fakeReceiptVerifier } from './fakeReceiptVerifier.js';
import { seedSampleComments } from './sampleComments.js';
import { seedSampleTrip } from './sampleTrip.js';
import { DEV_SETTINGS, loadEnvironment } from './settings.js';
import { startSmtpInbox } from './smtpInbox.js';

async function prepareDatabase(dependencies: Dependencies): Promise<void> {
  const { config, db } = dependencies;
  await createDatabaseIfMissing(config.DATABASE_URL);
  await migrateDatabase(config.DATABASE_URL);
  await seedBundledData(db);
  await seedDevUsers(db);
  await seedSampleComments(db);
  await seedSampleTrip(dependencies);
}

await runEntryPoint(async () => {
  const inbox = await startSmtpInbox(({ recipient, code }) => {
    console.log(`Sign-in code for ${recipient}: ${code}`);
  });
  const config = parseConfig(loadEnvironment(), { ...DEV_SETTINGS, SMTP_URL: inbox.url });
  const dependencies = { ...createDependencies(config), receiptVerifier: fakeReceiptVerifier };
  await prepareDatabase(dependencies);

  const server = await startServer(createDevApp(dependencies), dependencies);
  console.log(`Lorepike API listening on http://localhost:${server.port}`);
  console.log(`Logins (codes are printed here): ${DEV_USERS.map(({ email }) => email).join(', ')}`);

  await waitForShutdownSignal();
  await server.stop();
  await inbox.stop();
});
