import {createReadStream} from 'node:fs';
import {createServer, type Server, type ServerResponse} from 'node:http';
import path from 'node:path';
import {createConnectMiddleware, loadConfig, runBuild} from 'metro';

const PAGE_FILE = path.join(__dirname, 'index.html');

function loadPreviewConfig() {
  return loadConfig({config: path.join(__dirname, 'metro.config.js')});
}

function sendFile(
  response: ServerResponse,
  file: string,
  mimeType: string,
): void {
  response.setHeader('Content-Type', `${mimeType}; charset=utf-8`);
  createReadStream(file).pipe(response);
}

/** Serves the preview from the sources: a reload shows each edit. */
export async function createWatchingServer(): Promise<Server> {
  const {middleware} = await createConnectMiddleware(await loadPreviewConfig());
  return createServer((request, response) =>
    middleware(request, response, () =>
      sendFile(response, PAGE_FILE, 'text/html'),
    ),
  );
}

export async function buildPreviewBundle(bundleFile: string): Promise<void> {
  await runBuild(await loadPreviewConfig(), {
    entry: 'dev/preview/index.tsx',
    out: bundleFile,
    platform: 'web',
    dev: false,
    minify: false,
  });
}

export function createBundleServer(bundleFile: string): Server {
  return createServer((request, response) => {
    if (request.url?.includes('.bundle')) {
      sendFile(response, bundleFile, 'text/javascript');
    } else {
      sendFile(response, PAGE_FILE, 'text/html');
    }
  });
}
