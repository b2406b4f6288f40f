import {screen} from '@testing-library/react-native';
import {
  buildBooking,
  buildClinic,
  buildMenu,
  buildSlotPage,
  buildTokyoTime,
} from '../../testing/factories';
import {fakeServer} from '../../testing/fakeServer';
import {
  API_URL,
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

it('shows the past list offline although only the upcoming list was opened', async () => {
  const device = await openBooking(buildBooking());
  await disconnectNetwork();
  await restartApp(device);
  await pressControl('tab', 'Bookings');

  await pressControl('tab', 'Past');

  expect(
    await screen.findByRole('button', {name: 'Book again'}),
  ).toBeDisabled();
});

it('says that cancelling returns the coupon', async () => {
  await openBooking(buildBooking({couponId: 'coupon-1'}));

  await pressButton('Cancel');

  expect(screen.getByText(/You get your coupon back/)).toBeOnTheScreen();
});

it('reminds of the unsent questionnaire of the next visit only', async () => {
  fakeServer.setList('GET /bookings', [
    buildBooking(),
    buildBooking({id: 'booking-2'}),
  ]);
  await renderApp();

  await pressControl('tab', 'Bookings');

  expect(await screen.findAllByText('Questionnaire not sent yet')).toHaveLength(
    1,
  );
});

it.each([
  [/previous menu is no longer offered/, {menus: [buildMenu({id: 'menu-2'})]}],
  [/previous practitioner can no longer be booked/, {staff: []}],
])('says %s on Book again', async (expected, clinicOverrides) => {
  fakeServer.setResponse('GET /clinics/clinic-1', buildClinic(clinicOverrides));
  fakeServer.setResponse('GET /clinics/clinic-1/slots', buildSlotPage([]));
  await openBooking(buildBooking({status: 'completed'}));

  await pressButton('Book again');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('opens the downloaded calendar file', async () => {
  const {files} = await openBooking(buildBooking());

  await pressButton('Add to calendar');

  const [{url, path}] = files.downloadFile.mock.lastCall;
  expect(url).toBe(`${API_URL}/bookings/booking-1/calendar.ics`);
  expect(files.openFile).toHaveBeenCalledWith(path, 'text/calendar');
});

it('says so when no app opens the calendar file', async () => {
  const {files} = await openBooking(buildBooking());
  files.openFile.mockRejectedValue(new Error('No activity found'));

  await pressButton('Add to calendar');

  expect(
    await screen.findByText('No calendar app could be opened'),
  ).toBeOnTheScreen();
});

it('offers no calendar file for a request', async () => {
  await openBooking(buildBooking({status: 'requested'}));

  expect(screen.queryByText('Add to calendar')).not.toBeOnTheScreen();
});
