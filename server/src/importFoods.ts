import { resolve } from 'node:path';
import { FOOD_PUBLISHERS } from '@sorrel/domain';
import { throttle } from 'es-toolkit';
import { databaseConfigSchema, parseEnvironment } from './config/config.ts';
import { runCommand } from './config/runCommand.ts';
import { migrateDatabase } from './database/migrateDatabase.ts';
import { formatImportReport } from './foods/import/formatImportReport.ts';
import { importCatalog } from './foods/import/importCatalog.ts';

const PROGRESS_INTERVAL_MS = 5000;

await runCommand(async () => {
  const [source, ...paths] = process.argv.slice(2);
  const publisher = FOOD_PUBLISHERS.find(name => name === source);
  if (!publisher || paths.length === 0) {
    throw new Error(
      `Usage: npm run foods:import -- <${FOOD_PUBLISHERS.join('|')}> <path>...`,
    );
  }
  const { DATABASE_URL } = parseEnvironment(databaseConfigSchema, process.env);

  await migrateDatabase(DATABASE_URL);
  const report = await importCatalog({
    databaseUrl: DATABASE_URL,
    publisher,
    // npm runs a script in the repository's root, and sets INIT_CWD to the caller's directory.
    paths: paths.map(path => resolve(process.env.INIT_CWD ?? '', path)),
    onProgress: throttle(console.error, PROGRESS_INTERVAL_MS, {
      edges: ['leading'],
    }),
  });
  console.log(formatImportReport(report));
});
