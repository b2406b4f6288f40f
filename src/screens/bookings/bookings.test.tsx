import {screen} from '@testing-library/react-native';
import {buildBooking, buildTokyoTime} from '../../testing/factories';
import {fakeServer} from '../../testing/fakeServer';
import {
  disconnectNetwork,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '../../testing/renderApp';

async function openBooking(booking) {
  fakeServer.setList('GET /bookings', [booking]);
  fakeServer.setResponse('GET /bookings/booking-1', booking);
  const device = await renderApp();
  await pressControl('tab', 'Bookings');
  await pressButton(/Shoulder care/);
  await screen.findByText('Open in map');
  return device;
}

it('says who cancelled a booking', async () => {
  await openBooking(
    buildBooking({status: 'cancelled', cancelReason: 'clinic'}),
  );

  expect(
    screen.getByText('The clinic could not take this booking.'),
  ).toBeOnTheScreen();
});

it('offers no Cancel after the start', async () => {
  await openBooking(buildBooking({start: buildTokyoTime('10:00', -1)}));

  expect(screen.queryByRole('button', {name: 'Cancel'})).not.toBeOnTheScreen();
});

it('cancels nothing when the patient keeps the booking', async () => {
  await openBooking(buildBooking());
  await pressButton('Cancel');

  await pressButton('Keep booking');

  expect(fakeServer.listRequests('POST /bookings/booking-1/cancel')).toEqual(
    [],
  );
});

it('opens a booking from a cold start without a network', async () => {
  const device = await openBooking(buildBooking());
  await disconnectNetwork();
  await restartApp(device);

  await pressControl('tab', 'Bookings');
  await pressButton(/Shoulder care/);

  expect(await screen.findByText('¥3,300 at the clinic')).toBeOnTheScreen();
});
