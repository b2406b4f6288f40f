import {screen} from '@testing-library/react-native';
import {
  buildClinic,
  buildClinicCard,
  buildSlotPage,
} from '../../testing/factories';
import {fakeServer} from '../../testing/fakeServer';
import {
  disconnectNetwork,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '../../testing/renderApp';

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

it('shows the distance when location is granted', async () => {
  const device = await renderApp();
  device.location.requestPosition.mockResolvedValue({
    status: 'granted',
    position: {lat: 35, lng: 139},
  });

  await pressControl('switch', 'Near me');

  expect(await screen.findByText('Ebisu · 650 m')).toBeOnTheScreen();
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

it('opens a visited clinic from a cold start without a network', async () => {
  const device = await renderApp();
  await pressButton(/Test Clinic/);
  await screen.findByText('2-4-1 Ebisu');
  await disconnectNetwork();
  await restartApp(device);

  await pressButton(/Test Clinic/);

  expect(await screen.findByText('2-4-1 Ebisu')).toBeOnTheScreen();
});
