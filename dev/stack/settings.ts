import {randomBytes} from 'node:crypto';
import {existsSync, mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {pathToFileURL} from 'node:url';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const REDIS_URL = process.env.REDIS_URL ?? 'redis://localhost:6379';
export const DEVELOPMENT_PORTS = {
  api: 8000,
  preview: 8080,
  metro: 8081,
  smtp: 1025,
  inbox: 1080,
};

export type StackPorts = {
  api: number;
  preview: number;
  smtp: number;
  inbox: number;
};

/** The environment variables of the server's processes. */
export type ServerSettings = ReturnType<typeof buildServerSettings>;

type Options = {databaseUrl: string; dataDirectory: string; ports: StackPorts};

function loadSecretKey(dataDirectory: string): string {
  const secretFile = path.join(dataDirectory, 'secret-key');
  if (!existsSync(secretFile)) {
    mkdirSync(dataDirectory, {recursive: true});
    writeFileSync(secretFile, randomBytes(32).toString('hex'), {mode: 0o600});
  }
  return readFileSync(secretFile, 'utf8');
}

export function buildServerSettings({
  databaseUrl,
  dataDirectory,
  ports,
}: Options) {
  return {
    DATABASE_URL: databaseUrl,
    REDIS_URL,
    SECRET_KEY: loadSecretKey(dataDirectory),
    PUBLIC_URL: `http://127.0.0.1:${ports.api}`,
    SMTP_URL: `smtp://127.0.0.1:${ports.smtp}`,
    MAIL_SENDER: 'Haribiyori <no-reply@example.com>',
    MEDIA_STORE_URL: pathToFileURL(path.join(dataDirectory, 'media')).href,
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'warning',
    CORS_ORIGINS: JSON.stringify(
      ['localhost', '127.0.0.1'].map(host => `http://${host}:${ports.preview}`),
    ),
  };
}
