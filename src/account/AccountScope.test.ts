import AsyncStorage from '@react-native-async-storage/async-storage';
import {listBookings} from '../api/generated';
import {buildCredentials, buildUser} from '../testing/factories';
import {createFakeDevice} from '../testing/fakeDevice';
import {fakeServer} from '../testing/fakeServer';
import {DAY_MS} from '../utils/dates';
import {AccountScope} from './AccountScope';

let device;
let scope;
let onEnd;

async function restoreScope() {
  const restoredScope = new AccountScope('http://localhost', device, onEnd);
  await restoredScope.restoreData();
  return restoredScope;
}

async function signInUser(user = buildUser()) {
  const newScope = await restoreScope();
  await newScope.signIn(buildCredentials({user}));
  return newScope;
}

async function readStoredText() {
  return JSON.stringify(
    await AsyncStorage.getMany(await AsyncStorage.getAllKeys()),
  );
}

beforeEach(async () => {
  device = createFakeDevice();
  onEnd = jest.fn();
  scope = await signInUser();
});

afterEach(() => jest.useRealTimers());

describe('with an expired access token', () => {
  beforeEach(() => {
    fakeServer.setHandler('GET /bookings', ({headers}) =>
      headers.Authorization === 'Bearer access-2'
        ? [200, {}]
        : [401, {code: 'unauthorized'}],
    );
  });

  it('repeats five requests after one refresh', async () => {
    fakeServer.setResponse(
      'POST /auth/refresh',
      buildCredentials({accessToken: 'access-2'}),
    );

    const responses = await Promise.all(
      Array.from({length: 5}, () => listBookings({client: scope.client})),
    );

    expect(responses.map(response => response.status)).toEqual([
      200, 200, 200, 200, 200,
    ]);
    expect(fakeServer.listRequests('POST /auth/refresh')).toHaveLength(1);
  });

  it('ends the sign-in when the refresh is refused', async () => {
    fakeServer.setError('POST /auth/refresh', 401, 'unauthorized');

    await listBookings({client: scope.client, throwOnError: false});

    expect(onEnd).toHaveBeenCalledWith('expired');
  });

  it('keeps the sign-in when the refresh meets a server fault', async () => {
    fakeServer.setError('POST /auth/refresh', 503, 'service_unavailable');

    await listBookings({client: scope.client, throwOnError: false});

    expect(onEnd).not.toHaveBeenCalled();
  });
});

it('restores cached queries a month later', async () => {
  scope.queryClient.setQueryData(['records'], ['Stored record']);
  jest.useFakeTimers({now: Date.now() + 31 * DAY_MS});

  expect((await restoreScope()).queryClient.getQueryData(['records'])).toEqual([
    'Stored record',
  ]);
});

it('erases the cache and the drafts at sign-out', async () => {
  scope.queryClient.setQueryData(['records'], 'Private record');
  scope.drafts.setValue('note', 'Private note');

  await scope.eraseData('signedOut');

  expect(await readStoredText()).not.toContain('Private');
});

it('erases the files at sign-out', async () => {
  device.files.paths.add(scope.files.getDraftPath('photo'));

  await scope.eraseData('signedOut');

  expect([...device.files.paths]).toEqual([]);
});

it('stores nothing of a response that arrives after another patient signed in', async () => {
  let resolveFetch;
  const fetching = scope.queryClient.fetchQuery({
    queryKey: ['records'],
    queryFn: () => new Promise(resolve => (resolveFetch = resolve)),
  });
  await scope.eraseData('signedOut');
  await signInUser(buildUser({id: 'user-2'}));

  resolveFetch('Private record');
  await fetching;

  expect(await readStoredText()).not.toContain('Private');
});

it.each([
  ['user-1', 'Unsent note'],
  ['user-2', undefined],
])(
  'after an expired sign-in of user-1, gives %s the draft %s',
  async (id, expected) => {
    scope.drafts.setValue('note', 'Unsent note');
    await scope.eraseData('expired');

    expect((await signInUser(buildUser({id}))).drafts.getValue('note')).toBe(
      expected,
    );
  },
);

it('ignores the keychain of an earlier installation', async () => {
  await AsyncStorage.clear();

  expect((await restoreScope()).credentials.getUser()).toBeNull();
});

it('ignores the late sign-in of another account', async () => {
  await scope.signIn(buildCredentials({user: buildUser({id: 'user-2'})}));

  expect(scope.credentials.getUser().id).toBe('user-1');
});

it('stores no value that is too large for Android to read', async () => {
  scope.drafts.setValue('note', 'Earlier text');

  scope.drafts.setValue('note', 'あ'.repeat(700_000));

  expect((await restoreScope()).drafts.listNames()).toEqual([]);
});
