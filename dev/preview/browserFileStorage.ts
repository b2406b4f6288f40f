import type {FileStorage} from '../../src/device/DeviceServices';

const objectUrlsByPath = new Map<string, string>();

function openCache(): Promise<Cache> {
  return caches.open('files');
}

async function readFile(path: string): Promise<Blob> {
  const response = await (await openCache()).match(`/${path}`);
  if (!response) {
    throw new Error(`File ${path} does not exist`);
  }
  return response.blob();
}

async function writeFile(path: string, response: Response): Promise<void> {
  await (
    await openCache()
  ).put(`/${path}`, new Response(await response.blob()));
  objectUrlsByPath.delete(path);
}

async function listPaths(): Promise<string[]> {
  const requests = await (await openCache()).keys();
  return requests.map(request =>
    decodeURI(new URL(request.url).pathname.slice(1)),
  );
}

async function saveToDownloads(path: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await readFile(path));
  link.download = path.slice(path.lastIndexOf('/') + 1);
  link.click();
}

export const browserFileStorage: FileStorage = {
  async findFileUri(path) {
    if (!(await listPaths()).includes(path)) {
      return null;
    }
    const objectUrl =
      objectUrlsByPath.get(path) ?? URL.createObjectURL(await readFile(path));
    objectUrlsByPath.set(path, objectUrl);
    return objectUrl;
  },
  async downloadFile({url, headers, path}) {
    const response = await fetch(url, {headers});
    if (response.status === 200) {
      await writeFile(path, response);
    }
    return response.status;
  },
  async moveFile(sourceUri, path) {
    await writeFile(path, await fetch(sourceUri));
  },
  async listFileNames(directory) {
    const paths = (await listPaths()).filter(path =>
      path.startsWith(`${directory}/`),
    );
    return paths.map(path => path.slice(directory.length + 1));
  },
  async deletePath(deletedPath) {
    const cache = await openCache();
    const paths = (await listPaths()).filter(path =>
      `${path}/`.startsWith(`${deletedPath}/`),
    );
    await Promise.all(paths.map(path => cache.delete(`/${path}`)));
  },
  async createUploadBody(path, mimeType) {
    const body = new FormData();
    body.append(
      'file',
      new File([await readFile(path)], 'photo', {type: mimeType}),
    );
    return body;
  },
  openFile: saveToDownloads,
  shareFile: saveToDownloads,
};
