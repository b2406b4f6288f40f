import {screen, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {
  buildClinic,
  buildClinicCard,
  buildCredentials,
  buildMenu,
  buildSlot,
  buildSlotPage,
  buildUser,
} from '../../testing/factories';
import {fakeServer} from '../../testing/fakeServer';
import {
  disconnectNetwork,
  fillField,
  openScreen,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  returnToForeground,
} from '../../testing/renderApp';
import {DAY_MS} from '../../utils/dates';

function getLastSearchQuery() {
  return fakeServer.listRequests('GET /clinics').at(-1).query;
}

async function enableNearMe({location}) {
  location.requestPosition.mockResolvedValue({
    status: 'granted',
    position: {lat: 35.6467139, lng: 139.7100777},
  });
  await pressControl('switch', 'Near me');
}

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

beforeEach(() => {
  fakeServer.setHandler('GET /clinics', ({query}) => {
    const card = buildClinicCard({distanceMeters: query.lat ? 640 : null});
    return [200, {items: query.privateRoom ? [] : [card], nextCursor: null}];
  });
  fakeServer.setResponse('GET /clinics/clinic-1', buildClinic());
  fakeServer.setResponse('GET /clinics/clinic-1/slots', buildSlotPage([]));
});

it('shows the next open time of a clinic', async () => {
  await renderApp();

  expect(
    await screen.findByRole('button', {name: /Test Clinic/}),
  ).toHaveTextContent(/Next Tomorrow 10:00/);
});

it('clears filters that match nothing', async () => {
  await renderApp();
  await pressControl('checkbox', 'Private room');

  await pressButton('Clear filters');

  expect(await screen.findByText('Test Clinic')).toBeOnTheScreen();
});

it('announces that no clinic matches', async () => {
  const announceMessage =
    AccessibilityInfo.announceForAccessibility.mockClear();
  await renderApp();

  await pressControl('checkbox', 'Private room');

  await waitFor(() =>
    expect(announceMessage).toHaveBeenCalledWith(
      'No clinics match these filters',
    ),
  );
});

it('shows the distance when location is granted', async () => {
  const device = await renderApp();

  await enableNearMe(device);

  expect(await screen.findByText('Ebisu · 650 m')).toBeOnTheScreen();
});

it('sends only an approximate position', async () => {
  await enableNearMe(await renderApp());

  await waitFor(() =>
    expect(getLastSearchQuery()).toMatchObject({lat: '35.647', lng: '139.71'}),
  );
});

it('keeps Near me on when a guest signs in', async () => {
  fakeServer.setResponse('POST /auth/login', buildCredentials());
  fakeServer.setResponse('GET /me', buildUser());
  const device = await renderApp({user: null});
  await pressButton('Look around first');
  await enableNearMe(device);

  await openScreen('Welcome');
  await fillField('E-mail', 'patient@example.com');
  await fillField('Password', 'correct-password');
  await pressButton('Sign in');

  expect(await screen.findByRole('switch', {name: 'Near me'})).toBeChecked();
});

it('stays sorted by area when location is denied', async () => {
  await renderApp();

  await pressControl('switch', 'Near me');

  expect(
    await screen.findByText('Clinics are sorted by area.'),
  ).toBeOnTheScreen();
});

it('loads again after a read error', async () => {
  fakeServer.setError('GET /clinics', 500, 'internal_error');
  await renderApp();
  await screen.findByText('This could not be loaded');
  fakeServer.setList('GET /clinics', [buildClinicCard()]);

  await pressButton('Try again');

  expect(await screen.findByText('Test Clinic')).toBeOnTheScreen();
});

it('carries the female filter over into the picker', async () => {
  await renderApp();
  await pressControl('checkbox', 'Female practitioner');

  await pressButton(/Test Clinic/);
  await pressButton('Book');

  expect(await screen.findByRole('radio', {name: 'Female'})).toBeChecked();
});

it('opens the picker on the time that the same-day filter found', async () => {
  fakeServer.setResponse(
    'GET /clinics/clinic-1',
    buildClinic({
      menus: [
        buildMenu({id: 'long', minutes: 60}),
        buildMenu({id: 'short', minutes: 30}),
      ],
    }),
  );
  const slotsByMenuId = {long: [], short: [buildSlot('23:30', 0)]};
  fakeServer.setHandler('GET /clinics/clinic-1/slots', ({query}) => [
    200,
    buildSlotPage(slotsByMenuId[query.menuId]),
  ]);
  await renderApp();
  await pressControl('checkbox', 'Same-day');

  await pressButton(/Test Clinic/);
  await pressButton('Book');

  expect(await screen.findByRole('button', {name: '23:30'})).toBeOnTheScreen();
});

it('drops the date filter once its day has ended', async () => {
  await renderApp();
  await pressButton('Date');
  await pressControl('radio', 'Today');
  const tomorrow = Date.now() + DAY_MS;
  jest.spyOn(Date, 'now').mockReturnValue(tomorrow);

  await returnToForeground();

  await waitFor(() =>
    expect(getLastSearchQuery()).not.toHaveProperty('availableDate'),
  );
});

it('shows that new results are loading behind the previous ones', async () => {
  await renderApp();
  await screen.findByText('Test Clinic');
  fakeServer.setHandler('GET /clinics', () => new Promise(() => {}));

  await pressControl('checkbox', 'Private room');

  expect(await screen.findByLabelText('Searching')).toBeOnTheScreen();
});

it('opens a visited clinic from a cold start without a network', async () => {
  const device = await renderApp();
  await pressButton(/Test Clinic/);
  await screen.findByText('2-4-1 Ebisu');
  await disconnectNetwork();
  await restartApp(device);

  await pressButton(/Test Clinic/);

  expect(await screen.findByText('2-4-1 Ebisu')).toBeOnTheScreen();
});
