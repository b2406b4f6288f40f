/** The fictional patient behind the test login. */
import {signUp, type AuthResponse} from '../../../src/api/generated';
import {createApiClient} from '../clinicAccount';
import type {DemoEnvironment} from './publishClinic';

export const DEMO_LOGIN = {
  email: 'hana@example.com',
  password: 'haribiyori-demo',
};

const DISPLAY_NAME = {en: 'Hana Yamada', ja: '山田 花'};

/** Returns undefined when an earlier run has created the account. */
export async function createDemoPatient({
  settings,
  language,
}: DemoEnvironment): Promise<AuthResponse | undefined> {
  const {data, status} = await signUp({
    client: createApiClient(settings.PUBLIC_URL),
    body: {
      ...DEMO_LOGIN,
      displayName: DISPLAY_NAME[language],
      birthYear: 1990,
      sex: 'f',
      healthDataConsent: true,
      locale: language,
    },
    validateStatus: responseStatus => [201, 409].includes(responseStatus),
  });
  return status === 201 ? data : undefined;
}
