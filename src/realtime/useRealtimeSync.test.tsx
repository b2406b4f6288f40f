import {screen} from '@testing-library/react-native';
import {stallResponse} from '../testing/chatSteps';
import {buildBooking, buildCredentials} from '../testing/factories';
import {fakeServer} from '../testing/fakeServer';
import {fakeSocketServer} from '../testing/fakeSocket';
import {FakeThread} from '../testing/FakeThread';
import {pressButton, renderApp} from '../testing/renderApp';

async function renderBookings() {
  await renderApp();
  await pressButton('Bookings');
}

async function confirmBooking() {
  fakeServer.setList('GET /bookings', [buildBooking({status: 'confirmed'})]);
  await fakeSocketServer.emitEvent('resource:changed', {
    resource: 'bookings',
    id: 'booking-1',
  });
}

it('refetches the bookings on resource:changed', async () => {
  fakeServer.setList('GET /bookings', [buildBooking({status: 'requested'})]);
  await renderBookings();
  await screen.findByText('Requested');

  await confirmBooking();

  expect(await screen.findByText('Confirmed')).toBeOnTheScreen();
});

it('replaces a first request that predates resource:changed', async () => {
  fakeServer.setHandler('GET /bookings', stallResponse);
  await renderBookings();

  await confirmBooking();

  expect(await screen.findByText('Confirmed')).toBeOnTheScreen();
});

it('fetches a reply that arrived while the socket was closed', async () => {
  const thread = new FakeThread();
  fakeServer.setResponse(
    'POST /auth/refresh',
    buildCredentials({accessToken: 'access-2'}),
  );
  await renderApp();
  await pressButton('Chat');
  await screen.findByText('No conversations yet');

  await fakeSocketServer.revokeToken();
  thread.appendMessage({text: 'Good morning'});

  expect(await screen.findByText('Good morning')).toBeOnTheScreen();
});

it('returns to sign-in when the sign-in of the socket was revoked', async () => {
  fakeServer.setError('POST /auth/refresh', 401, 'unauthorized');
  await renderApp();

  await fakeSocketServer.revokeToken();

  expect(
    await screen.findByRole('button', {name: 'Sign in'}),
  ).toBeOnTheScreen();
});

it('opens no socket for a guest', async () => {
  await renderApp({user: null});

  await pressButton('Look around first');

  expect(fakeSocketServer.handshakeTokens).toEqual([]);
});
