import { runCommand } from '../src/config/runCommand.ts';
import { createApp } from '../src/createApp.ts';
import { migrateDatabase } from '../src/database/migrateDatabase.ts';
import { createProductionDependencies } from '../src/dependencies.ts';
import { createDevConfig } from './devConfig.ts';
import { createDevRouter } from './devRoutes.ts';
import {
  createDatabaseIfMissing,
  DEV_DATABASE_URL,
  dropDatabase,
} from './localDatabases.ts';
import { signInDemoAccount } from './seed/demoAccounts.ts';
import { seedFoods } from './seed/seedFoods.ts';
import { startSmtpInbox } from './smtpInbox.ts';
import { createStandIns } from './standIns/createStandIns.ts';

const previewPort = process.env.PREVIEW_PORT ?? 8090;
const previewOrigins = [
  `http://localhost:${previewPort}`,
  `http://127.0.0.1:${previewPort}`,
];

async function prepareDatabase(): Promise<void> {
  const databaseName = decodeURIComponent(
    new URL(DEV_DATABASE_URL).pathname.slice(1),
  );
  if (process.argv.includes('--reset-database')) {
    await dropDatabase(databaseName);
  }
  await createDatabaseIfMissing(databaseName);
  await migrateDatabase(DEV_DATABASE_URL);
}

await runCommand(async () => {
  await prepareDatabase();
  const inbox = await startSmtpInbox(({ email, code }) =>
    console.log(`Sign-in code for ${email}: ${code}`),
  );
  const config = createDevConfig({
    SMTP_URL: inbox.url,
    ...process.env,
    DATABASE_URL: DEV_DATABASE_URL,
  });
  const standIns = createStandIns();

  const app = await createApp({
    ...createProductionDependencies(config),
    ...(process.env.INFERENCE_URL
      ? { playClient: standIns.playClient }
      : standIns),
    passkeyWebOrigins: previewOrigins,
  });
  app.enableCors({ origin: previewOrigins, maxAge: 3600 });
  app.use('/dev', createDevRouter(app, inbox, standIns));
  await app.init();
  await seedFoods(app);
  await signInDemoAccount(app, 'demo');
  await app.listen(config.PORT, config.HOST);
  console.log(`Server: ${config.PUBLIC_URL}`);
});
