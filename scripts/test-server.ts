import { checkDatabaseConnection, getTestDatabaseUrl } from './lib/database';
import { runGo } from './lib/go';
import { runScript } from './lib/runScript';

runScript(async () => {
  const databaseUrl = getTestDatabaseUrl();
  await checkDatabaseConnection(databaseUrl);
  await runGo(['test', './...', ...process.argv.slice(2)], { TEST_DATABASE_URL: databaseUrl });
});
