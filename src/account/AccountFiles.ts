import {checkServerConnection} from '../api/connectivity';
import {DownloadError} from '../api/errors';
import type {TokenSource} from '../api/httpClient';
import type {FileStorage} from '../device/DeviceServices';

/** One account's files: `cache` can be downloaded again, `drafts` cannot. */
export class AccountFiles {
  private directory = '';
  private isErased = false;

  constructor(
    private readonly apiUrl: string,
    private readonly storage: FileStorage,
    private readonly tokens: TokenSource,
  ) {}

  openDirectory(accountId: string): void {
    this.directory = `accounts/${accountId}`;
  }

  getCachePath(name: string): string {
    return `${this.directory}/cache/${name}`;
  }

  getDraftPath(name: string): string {
    return `${this.directory}/drafts/${name}`;
  }

  /** Downloads `url`, an address of the API, to `path` with the access token. */
  async downloadFile(url: string, path: string): Promise<void> {
    const accessToken = this.tokens.getAccessToken() ?? '';
    let status = await this.requestFile(url, path, accessToken);
    if (status === 401) {
      status = await this.requestFile(
        url,
        path,
        await this.tokens.renewAccessToken(accessToken),
      );
    }
    if (this.isErased) {
      await this.storage.deletePath(path);
      throw new Error(`The patient signed out during the download of ${path}`);
    }
    if (status !== 200) {
      throw new DownloadError(status);
    }
  }

  async eraseFiles({keepsDrafts}: {keepsDrafts: boolean}): Promise<void> {
    this.isErased = true;
    await this.storage.deletePath(
      keepsDrafts ? `${this.directory}/cache` : this.directory,
    );
  }

  private async requestFile(
    url: string,
    path: string,
    accessToken: string,
  ): Promise<number> {
    const headers = {Authorization: `Bearer ${accessToken}`};
    try {
      return await this.storage.downloadFile({url, path, headers});
    } catch {
      checkServerConnection(this.apiUrl);
      throw new DownloadError();
    }
  }
}
