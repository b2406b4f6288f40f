import axios, {isAxiosError, type AxiosInstance} from 'axios';
import {checkServerConnection} from './connectivity';
import {getErrorCode, isUnreachableError} from './errors';
import {createClient, type Client} from './generated/client';

const REQUEST_TIMEOUT_MS = 20_000;

export type TokenSource = {
  getAccessToken(): string | undefined;
  /** Returns the token that replaces `rejectedToken`, or rejects when there is none. */
  renewAccessToken(rejectedToken: string): Promise<string>;
};

function createAxiosInstance(apiUrl: string): AxiosInstance {
  const instance = axios.create({baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS});
  instance.interceptors.response.use(undefined, (error: unknown) => {
    if (isUnreachableError(error)) {
      checkServerConnection(apiUrl);
    }
    throw error;
  });
  return instance;
}

function wrapAxiosInstance(instance: AxiosInstance): Client {
  return createClient({
    axios: instance,
    baseURL: instance.defaults.baseURL,
    throwOnError: true,
  });
}

export function createAnonymousClient(apiUrl: string): Client {
  return wrapAxiosInstance(createAxiosInstance(apiUrl));
}

/** Sends the access token, and repeats a request once with a new token after a 401. */
export function createAuthorizedClient(
  apiUrl: string,
  tokens: TokenSource,
): Client {
  const instance = createAxiosInstance(apiUrl);
  const retryInstance = createAxiosInstance(apiUrl);

  instance.interceptors.request.use(config => {
    const accessToken = tokens.getAccessToken();
    if (accessToken) {
      config.headers.Authorization = `Bearer ${accessToken}`;
    }
    return config;
  });

  instance.interceptors.response.use(undefined, async (error: unknown) => {
    const config = isAxiosError(error) ? error.config : undefined;
    if (
      !config?.headers.Authorization ||
      getErrorCode(error) !== 'unauthorized'
    ) {
      throw error;
    }
    const rejectedToken = String(config.headers.Authorization).replace(
      'Bearer ',
      '',
    );
    config.headers.Authorization = `Bearer ${await tokens.renewAccessToken(rejectedToken)}`;
    return retryInstance(config);
  });

  return wrapAxiosInstance(instance);
}
