import {spawn, type ChildProcess} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createBundleServer} from '../../dev/preview/previewServer';
import {
  buildApiCommand,
  buildBeatCommand,
  buildInboxCommand,
  runOperatorCommand,
  SERVER_DIRECTORY,
  WORKER_COMMAND,
  type Command,
} from '../../dev/stack/commands';
import {
  buildDatabaseUrl,
  createDatabase,
  dropDatabase,
} from '../../dev/stack/database';
import {findFreePort, waitForPort} from '../../dev/stack/network';
import {
  buildServerSettings,
  type ServerSettings,
  type StackPorts,
} from '../../dev/stack/settings';
import type {Locale} from '../../src/api/generated';

const UNREACHED_RATE_LIMIT = '100000/minute';

/** The real server and the preview, on ports and a database of their own. */
export class TestStack {
  readonly dataDirectory = mkdtempSync(path.join(tmpdir(), 'haribiyori-e2e-'));
  settings: ServerSettings;
  ports: StackPorts;
  private readonly databaseName = `haribiyori_e2e_${randomBytes(6).toString('hex')}`;
  private readonly previewServer = createBundleServer(
    process.env.PREVIEW_BUNDLE_FILE,
  );
  private readonly processes: ChildProcess[] = [];

  constructor(readonly language: Locale) {}

  get apiUrl() {
    return this.settings.PUBLIC_URL;
  }

  get previewUrl() {
    return `http://127.0.0.1:${this.ports.preview}/?apiPort=${this.ports.api}`;
  }

  async startServers() {
    const [api, preview, smtp, inbox] = await Promise.all(
      Array.from({length: 4}, findFreePort),
    );
    this.ports = {api, preview, smtp, inbox};
    this.settings = buildServerSettings({
      databaseUrl: buildDatabaseUrl(this.databaseName),
      dataDirectory: this.dataDirectory,
      ports: this.ports,
    });
    this.previewServer.listen(preview, '127.0.0.1');
    this.startProcess(buildInboxCommand(this.ports));
    await createDatabase(this.databaseName);
    await runOperatorCommand(this.settings, ['migrate']);
    this.startProcess(buildApiCommand('127.0.0.1', api));
    await Promise.all([api, inbox].map(waitForPort));
  }

  startBackgroundJobs() {
    this.startProcess(WORKER_COMMAND);
    this.startProcess(buildBeatCommand(this.dataDirectory));
  }

  async stopServers() {
    this.previewServer.close();
    this.processes.forEach(child => child.kill('SIGKILL'));
    await dropDatabase(this.databaseName);
    rmSync(this.dataDirectory, {recursive: true});
  }

  private startProcess([executable, ...commandArguments]: Command) {
    const env = {
      ...process.env,
      ...this.settings,
      AUTH_RATE_LIMIT: UNREACHED_RATE_LIMIT,
      MESSAGE_RATE_LIMIT: UNREACHED_RATE_LIMIT,
    };
    this.processes.push(
      spawn(executable, commandArguments, {
        cwd: SERVER_DIRECTORY,
        env,
        stdio: ['ignore', 'inherit', 'inherit'],
      }),
    );
  }
}
