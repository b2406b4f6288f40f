import {randomUUID} from 'node:crypto';
import {createApiClient} from '../../dev/clinic/clinicAccount';
import {
  createBooking,
  signUp,
  type BookingRequest,
  type SignUpRequest,
} from '../../src/api/generated';
import type {TestStack} from './TestStack';

export const PASSWORD = 'correct-password';
export const BIRTH_YEAR = 1990;

export type TestPatient = Awaited<ReturnType<typeof signUpTestPatient>>;

export function createUniqueEmail() {
  return `patient-${randomUUID().slice(0, 8)}@example.com`;
}

export async function signUpTestPatient(
  stack: TestStack,
  overrides: Partial<SignUpRequest> = {},
) {
  const {data: credentials} = await signUp({
    client: createApiClient(stack.apiUrl),
    body: {
      email: createUniqueEmail(),
      password: PASSWORD,
      displayName: 'Test Patient',
      birthYear: BIRTH_YEAR,
      sex: 'f',
      healthDataConsent: true,
      locale: stack.language,
      ...overrides,
    },
  });
  return {
    ...credentials.user,
    credentials,
    client: createApiClient(stack.apiUrl, credentials.accessToken),
  };
}

export async function bookThroughApi(
  {client}: TestPatient,
  body: BookingRequest,
) {
  return (
    await createBooking({
      client,
      body,
      headers: {'Idempotency-Key': randomUUID()},
    })
  ).data;
}
