import {execFile} from 'node:child_process';
import path from 'node:path';
import {promisify} from 'node:util';
import {
  PROJECT_DIRECTORY,
  type ServerSettings,
  type StackPorts,
} from './settings';

export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');
export const PYTHON = path.join(SERVER_DIRECTORY, '.venv/bin/python');

/** An executable and its arguments, to be run in SERVER_DIRECTORY. */
export type Command = [string, ...string[]];

const CELERY: Command = [
  PYTHON,
  '-m',
  'celery',
  '--quiet',
  '--app=haribiyori.worker',
];

export const WORKER_COMMAND: Command = [
  ...CELERY,
  'worker',
  '--pool=threads',
  '--concurrency=2',
];

export function buildBeatCommand(dataDirectory: string): Command {
  return [
    ...CELERY,
    'beat',
    `--schedule=${path.join(dataDirectory, 'beat-schedule')}`,
  ];
}

export function buildApiCommand(host: string, port: number): Command {
  return [
    PYTHON,
    '-m',
    'uvicorn',
    '--factory',
    'haribiyori.main:create_app',
    `--host=${host}`,
    `--port=${port}`,
    '--log-level=warning',
    // At the default of 5 s, the server closes a connection just as Node reuses it.
    '--timeout-keep-alive=120',
  ];
}

export function buildInboxCommand(ports: StackPorts): Command {
  return [
    path.join(PROJECT_DIRECTORY, 'node_modules/.bin/maildev'),
    '--silent',
    '--ip=127.0.0.1',
    '--web-ip=127.0.0.1',
    `--smtp=${ports.smtp}`,
    `--web=${ports.inbox}`,
    '--hide-extensions=STARTTLS',
  ];
}

/** Runs the server's Python with `settings` and returns its standard output. */
export async function runPython(
  settings: ServerSettings,
  pythonArguments: string[],
): Promise<string> {
  const options = {cwd: SERVER_DIRECTORY, env: {...process.env, ...settings}};
  return (await promisify(execFile)(PYTHON, pythonArguments, options)).stdout;
}

export function runOperatorCommand(
  settings: ServerSettings,
  commandArguments: string[],
): Promise<string> {
  return runPython(settings, ['-m', 'haribiyori', ...commandArguments]);
}
