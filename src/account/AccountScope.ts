import {v4 as createUuid} from 'uuid';
import type {AuthResponse} from '../api/generated';
import type {Client} from '../api/generated/client';
import {createAnonymousClient, createAuthorizedClient} from '../api/httpClient';
import type {DeviceServices} from '../device/DeviceServices';
import {cancelAllReminders} from '../reminders/reconcileReminders';
import {showStorageErrorToast} from '../utils/toasts';
import {AccountFiles} from './AccountFiles';
import {CredentialStore} from './CredentialStore';
import {PersistentStore} from './PersistentStore';
import {createQueryClient, persistQueries, saveAllQueries} from './queryCache';

const GUEST_ACCOUNT_ID = 'guest';

export type EndReason = 'signedOut' | 'expired' | 'deleted';

/**
 * Everything on the phone that belongs to one account, or to the guest before a sign-in.
 * Sign-out replaces the scope, so a late response cannot reach the next account.
 */
export class AccountScope {
  readonly id = createUuid();
  readonly queryClient = createQueryClient();
  readonly drafts = new PersistentStore('drafts/v1', showStorageErrorToast);
  readonly credentials: CredentialStore;
  readonly client: Client;
  readonly files: AccountFiles;
  /** Set while a deletion may have reached the server, which then revokes the tokens. */
  isDeletionPending = false;
  private hasEnded = false;
  private readonly cache = new PersistentStore(
    'cache/v1',
    showStorageErrorToast,
  );

  constructor(
    readonly apiUrl: string,
    private readonly device: DeviceServices,
    private readonly onEnd: (reason: EndReason) => void,
  ) {
    this.credentials = new CredentialStore(
      device.keychain,
      createAnonymousClient(apiUrl),
      () => this.signOut(this.isDeletionPending ? 'deleted' : 'expired'),
    );
    this.client = createAuthorizedClient(apiUrl, this.credentials);
    this.files = new AccountFiles(apiUrl, device.files, this.credentials);
  }

  async restoreData(): Promise<void> {
    await this.credentials.loadCredentials();
    await this.openStores(this.credentials.getUser()?.id ?? GUEST_ACCOUNT_ID);
    persistQueries(this.queryClient, this.cache);
  }

  /** The clinics and articles that the guest opened become the account's. */
  async signIn(credentials: AuthResponse): Promise<void> {
    const currentUser = this.credentials.getUser();
    // A slow sign-in can finish after another account's, whose data this scope then holds.
    if (currentUser && currentUser.id !== credentials.user.id) {
      return;
    }
    await this.cache.eraseStore();
    await this.openStores(credentials.user.id);
    saveAllQueries(this.queryClient, this.cache);
    await this.credentials.saveCredentials(credentials);
  }

  signOut(reason: EndReason = 'signedOut'): void {
    if (!this.hasEnded) {
      this.hasEnded = true;
      this.onEnd(reason);
    }
  }

  /** An expired sign-in keeps the drafts, which the same account finds again. */
  async eraseData(reason: EndReason): Promise<void> {
    const keepsDrafts = reason === 'expired';
    await this.cache.eraseStore();
    await this.files.eraseFiles({keepsDrafts});
    if (keepsDrafts) {
      this.drafts.closeStore();
    } else {
      await this.drafts.eraseStore();
    }
    await this.credentials.deleteCredentials();
    await cancelAllReminders(this.device.notifications);
  }

  /** Stops the queries and frees their memory. The stored cache stays. */
  releaseQueries(): void {
    this.cache.closeStore();
    this.queryClient.clear();
  }

  private async openStores(accountId: string): Promise<void> {
    await this.cache.openStore(accountId);
    await this.drafts.openStore(accountId);
    this.files.openDirectory(accountId);
  }
}
