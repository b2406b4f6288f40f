import {readdirSync} from 'node:fs';
import path from 'node:path';
import {runOperatorCommand} from '../stack/commands';
import type {ServerSettings} from '../stack/settings';

/** Publishes or updates the sample articles, which no expert reviewed. */
export async function publishSampleArticles(
  settings: ServerSettings,
): Promise<void> {
  // The app lists the latest article first, so the first file is published last.
  const files = readdirSync(__dirname)
    .filter(name => name.endsWith('.md'))
    .sort()
    .reverse()
    .map(name => path.join(__dirname, name));
  await runOperatorCommand(settings, ['publish-article', ...files]);
}
