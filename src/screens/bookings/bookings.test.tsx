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
  renderApp,
  restartApp,
} from '../../testing/renderApp';

async function openBooking(booking) {
  fakeServer.setList('GET /bookings', [booking]);
  fakeServer.setResponse('GET /bookings/booking-1', booking);
  const device = await renderApp();
  await pressButton('Bookings');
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

describe('a booking that the clinic declined', () => {
  const NOTICE = /^The clinic could not take your booking/;
  const declinedBooking = buildBooking({
    status: 'cancelled',
    cancelReason: 'clinic',
    updatedAt: '2027-01-08T00:00:00Z',
  });

  async function openUpcomingList(bookingsByPeriod) {
    fakeServer.setHandler('GET /bookings', ({query}) => [
      200,
      {items: bookingsByPeriod[query.period], nextCursor: null},
    ]);
    await renderApp();
    await pressButton('Bookings');
  }

  it('has a notice in the upcoming list', async () => {
    await openUpcomingList({upcoming: [], past: [declinedBooking]});

    expect(await screen.findByText(NOTICE)).toBeOnTheScreen();
  });

  it('has no notice once the patient has booked there again', async () => {
    const newBooking = buildBooking({
      id: 'booking-2',
      createdAt: '2027-01-08T01:00:00Z',
    });

    await openUpcomingList({upcoming: [newBooking], past: [declinedBooking]});

    await screen.findByText('Confirmed');
    expect(screen.queryByText(NOTICE)).not.toBeOnTheScreen();
  });
});

it('removes a cancelled booking from the list although the refetch fails', async () => {
  await openBooking(buildBooking());
  fakeServer.setResponse(
    'POST /bookings/booking-1/cancel',
    buildBooking({status: 'cancelled', cancelReason: 'patient'}),
  );
  fakeServer.setError('GET /bookings', 500, 'internal_error');

  await pressButton('Cancel');
  await pressButton('Cancel booking');
  await pressButton('Back');

  expect(await screen.findByText('No upcoming bookings')).toBeOnTheScreen();
});

it('shows no price to pay for a missed visit', async () => {
  await openBooking(buildBooking({status: 'no_show'}));

  expect(screen.queryByText('¥3,300 at the clinic')).not.toBeOnTheScreen();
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

  await pressButton('Bookings');
  await pressButton(/Shoulder care/);

  expect(await screen.findByText('¥3,300 at the clinic')).toBeOnTheScreen();
});

it('shows the past list offline although Bookings was never opened', async () => {
  fakeServer.setList('GET /bookings', [buildBooking()]);
  const device = await renderApp();
  await screen.findByText('No clinics match these filters');
  await disconnectNetwork();
  await restartApp(device);
  await pressButton('Bookings');

  await pressButton('Past');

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

  await pressButton('Bookings');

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

it.each([
  ['a request', {status: 'requested'}],
  ['a past visit', {start: buildTokyoTime('10:00', -1)}],
])('offers no calendar file for %s', async (_description, overrides) => {
  await openBooking(buildBooking(overrides));

  expect(screen.queryByText('Add to calendar')).not.toBeOnTheScreen();
});
