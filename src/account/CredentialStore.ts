import AsyncStorage from '@react-native-async-storage/async-storage';
import {getErrorCode} from '../api/errors';
import {
  logOut,
  refreshTokens,
  type AuthResponse,
  type UserRead,
} from '../api/generated';
import type {Client} from '../api/generated/client';
import type {TokenSource} from '../api/httpClient';
import type {Keychain} from '../device/DeviceServices';
import {Observable} from '../utils/Observable';

export const INSTALLATION_KEY = 'isInstalled';

/** The tokens and the user of the current sign-in, mirrored in the keychain. */
export class CredentialStore extends Observable implements TokenSource {
  private credentials: AuthResponse | null = null;
  private pendingRefresh: Promise<string> | null = null;

  constructor(
    private readonly keychain: Keychain,
    private readonly anonymousClient: Client,
    private readonly onExpire: () => void,
  ) {
    super();
  }

  getUser = (): UserRead | null => this.credentials?.user ?? null;

  getAccessToken(): string | undefined {
    return this.credentials?.accessToken;
  }

  async loadCredentials(): Promise<void> {
    // The iOS keychain outlives an uninstall; AsyncStorage does not.
    if (!(await AsyncStorage.getItem(INSTALLATION_KEY))) {
      await this.keychain.deleteSecret();
      await AsyncStorage.setItem(INSTALLATION_KEY, 'true');
    }
    const secret = await this.keychain.readSecret();
    this.credentials = secret ? JSON.parse(secret) : null;
  }

  async saveCredentials(credentials: AuthResponse): Promise<void> {
    this.credentials = credentials;
    await this.keychain.writeSecret(JSON.stringify(credentials));
    this.notifyListeners();
  }

  async saveUser(user: UserRead): Promise<void> {
    if (this.credentials) {
      await this.saveCredentials({...this.credentials, user});
    }
  }

  async deleteCredentials(): Promise<void> {
    const refreshToken = this.credentials?.refreshToken;
    this.credentials = null;
    await this.keychain.deleteSecret();
    if (refreshToken) {
      // Sign-out must work offline. The server then keeps a token that no phone holds.
      logOut({
        client: this.anonymousClient,
        body: {refreshToken},
        throwOnError: false,
      });
    }
  }

  async renewAccessToken(rejectedToken: string): Promise<string> {
    if (!this.credentials) {
      throw new Error('Cannot renew the access token after sign-out');
    }
    if (this.credentials.accessToken !== rejectedToken) {
      return this.credentials.accessToken;
    }
    this.pendingRefresh ??= this.requestTokens(this.credentials.refreshToken);
    return this.pendingRefresh;
  }

  private async requestTokens(refreshToken: string): Promise<string> {
    try {
      const {data} = await refreshTokens({
        client: this.anonymousClient,
        body: {refreshToken},
      });
      if (!this.credentials) {
        throw new Error('The patient signed out during the token refresh');
      }
      await this.saveCredentials(data);
      return data.accessToken;
    } catch (error) {
      if (this.credentials && getErrorCode(error) === 'unauthorized') {
        this.onExpire();
      }
      throw error;
    } finally {
      this.pendingRefresh = null;
    }
  }
}
