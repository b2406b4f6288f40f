/** `npm run dev`: prepares the development database and runs every process until Ctrl-C. */
import {createHash} from 'node:crypto';
import {existsSync, rmSync} from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';
import concurrently from 'concurrently';
import {quote} from 'shell-quote';
import {
  buildApiCommand,
  buildBeatCommand,
  buildInboxCommand,
  PYTHON,
  runOperatorCommand,
  SERVER_DIRECTORY,
  WORKER_COMMAND,
} from './stack/commands';
import {buildDatabaseUrl, createDatabase, hasDatabase} from './stack/database';
import {isPortOpen} from './stack/network';
import {
  buildServerSettings,
  DEVELOPMENT_PORTS as ports,
  PROJECT_DIRECTORY,
  REDIS_URL,
} from './stack/settings';

/** Each checkout has its own database by default, because its media files are in the checkout. */
function getDatabaseName(): string {
  const configuredName =
    process.env.DATABASE_URL &&
    new URL(process.env.DATABASE_URL).pathname.slice(1);
  const checkoutHash = createHash('sha256')
    .update(PROJECT_DIRECTORY)
    .digest('hex')
    .slice(0, 6);
  return configuredName || `haribiyori_dev_${checkoutHash}`;
}

async function checkPrerequisites(): Promise<void> {
  if (!existsSync(PYTHON)) {
    throw new Error('server/.venv is missing. Run: poetry -C server install');
  }
  const {hostname, port} = new URL(REDIS_URL);
  if (!(await isPortOpen(hostname, Number(port || 6379)))) {
    throw new Error(
      `Redis is unreachable at ${hostname}:${port}. Start it or set REDIS_URL.`,
    );
  }
  await hasDatabase('postgres').catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `PostgreSQL is unreachable (${error.message || error.code}). Start it or set DATABASE_URL.`,
    );
  });
  for (const [name, requiredPort] of Object.entries(ports)) {
    if (await isPortOpen('127.0.0.1', requiredPort)) {
      throw new Error(
        `Port ${requiredPort} (${name}) is in use by another process.`,
      );
    }
  }
}

async function main(): Promise<void> {
  const {values} = parseArgs({
    options: {language: {type: 'string', default: 'en'}},
  });
  if (!['en', 'ja'].includes(values.language)) {
    throw new Error(`--language must be en or ja, got ${values.language}`);
  }
  await checkPrerequisites();

  const databaseName = getDatabaseName();
  const dataDirectory = path.join(PROJECT_DIRECTORY, '.dev', databaseName);
  if (!(await hasDatabase(databaseName))) {
    await createDatabase(databaseName);
    rmSync(dataDirectory, {recursive: true, force: true});
  }
  const settings = buildServerSettings({
    databaseUrl: buildDatabaseUrl(databaseName),
    dataDirectory,
    ports,
  });
  await runOperatorCommand(settings, ['migrate']);

  const serverOptions = {cwd: SERVER_DIRECTORY, env: settings};
  const {result} = concurrently(
    [
      // All interfaces, so that a phone on the same network reaches the API.
      {
        name: 'api',
        command: quote(buildApiCommand('0.0.0.0', ports.api)),
        ...serverOptions,
      },
      {name: 'worker', command: quote(WORKER_COMMAND), ...serverOptions},
      {
        name: 'beat',
        command: quote(buildBeatCommand(dataDirectory)),
        ...serverOptions,
      },
      {name: 'inbox', command: quote(buildInboxCommand(ports))},
      {
        name: 'clinic',
        command: quote([
          'tsx',
          'dev/clinic/main.ts',
          dataDirectory,
          values.language,
        ]),
        env: settings,
      },
      {
        name: 'metro',
        command: `react-native start --port ${ports.metro} --no-interactive`,
      },
      {name: 'preview', command: 'tsx dev/preview/main.ts'},
    ],
    {
      killOthersOn: ['failure', 'success'],
      prefixColors: ['auto'],
      padPrefix: true,
    },
  );
  await result.catch(() => {
    throw new Error('A process exited; its output is above.');
  });
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
