import { configSchema, parseEnvironment } from './config/config.ts';
import { runCommand } from './config/runCommand.ts';
import { createApp } from './createApp.ts';
import { migrateDatabase } from './database/migrateDatabase.ts';
import { createProductionDependencies } from './dependencies.ts';

await runCommand(async () => {
  const config = parseEnvironment(configSchema, process.env);
  await migrateDatabase(config.DATABASE_URL);
  const app = await createApp(createProductionDependencies(config));
  app.enableShutdownHooks();
  await app.listen(config.PORT, config.HOST);
  console.log(`Sorrel server listening on ${await app.getUrl()}`);
});
