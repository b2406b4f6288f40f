import {createClient, type Client} from '../../src/api/generated/client';
import {runOperatorCommand} from '../stack/commands';
import type {ServerSettings} from '../stack/settings';

export type ClinicCredentials = {clinicId: string; apiKey: string};

/** One clinic's access to the records-system API. Pass `client` to the generated calls. */
export type ClinicAccount = ClinicCredentials & {
  apiUrl: string;
  client: Client;
};

export function createApiClient(apiUrl: string, token?: string): Client {
  return createClient({
    baseURL: apiUrl,
    headers: token ? {Authorization: `Bearer ${token}`} : {},
    throwOnError: true,
  });
}

export async function createClinicCredentials(
  settings: ServerSettings,
  name: string,
): Promise<ClinicCredentials> {
  return JSON.parse(
    await runOperatorCommand(settings, ['create-clinic', '--name', name]),
  );
}

export function openClinicAccount(
  apiUrl: string,
  credentials: ClinicCredentials,
): ClinicAccount {
  return {
    ...credentials,
    apiUrl,
    client: createApiClient(apiUrl, credentials.apiKey),
  };
}
