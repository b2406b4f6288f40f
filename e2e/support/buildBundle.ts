import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {buildPreviewBundle} from '../../dev/preview/previewServer';

export default async function buildBundle() {
  const outputDirectory = mkdtempSync(
    path.join(tmpdir(), 'haribiyori-preview-'),
  );
  process.env.PREVIEW_BUNDLE_FILE = path.join(outputDirectory, 'bundle.js');
  await buildPreviewBundle(process.env.PREVIEW_BUNDLE_FILE);
  return () => rmSync(outputDirectory, {recursive: true});
}
