import {act, screen, waitFor} from '@testing-library/react-native';
import {navigationRef} from '../../navigation/routes';
import {
  buildBooking,
  buildClinic,
  buildMenu,
  buildSlot,
  buildSlotPage,
  buildUser,
} from '../../testing/factories';
import {fakeServer} from '../../testing/fakeServer';
import {
  fillField,
  openScreen,
  pressButton,
  renderApp,
} from '../../testing/renderApp';

const NOTE_LABEL = 'Note to the clinic (optional)';

beforeEach(() => {
  fakeServer.setResponse('GET /bookings/booking-1', buildBooking());
  fakeServer.setResponse('GET /clinics/clinic-1', buildClinic());
  fakeServer.setResponse(
    'GET /clinics/clinic-1/slots',
    buildSlotPage([buildSlot('11:00')]),
  );
});

async function openConfirmScreen({replacedBooking = undefined} = {}) {
  await renderApp();
  await openScreen('SlotPicker', {clinicId: 'clinic-1', replacedBooking});
  await pressButton('11:00');
}

it('keeps the note for another time after slot_taken', async () => {
  await openConfirmScreen();
  await fillField(NOTE_LABEL, 'First visit');
  fakeServer.setError('POST /bookings', 409, 'slot_taken');
  fakeServer.setResponse(
    'GET /clinics/clinic-1/slots',
    buildSlotPage([buildSlot('15:00')]),
  );

  await pressButton('Book this time');
  await pressButton('15:00');

  expect(await screen.findByLabelText(NOTE_LABEL)).toHaveDisplayValue(
    'First visit',
  );
});

it('stays on the day whose last time was taken', async () => {
  await openConfirmScreen();
  fakeServer.setError('POST /bookings', 409, 'slot_taken');
  fakeServer.setResponse(
    'GET /clinics/clinic-1/slots',
    buildSlotPage([buildSlot('11:00', 2)]),
  );

  await pressButton('Book this time');

  expect(
    await screen.findByText('No open times on this day'),
  ).toBeOnTheScreen();
});

it.each([
  ['booking_overlap', 'SlotPicker'],
  ['booking_started', 'Bookings'],
  ['booking_status_conflict', 'Bookings'],
])('leads from a change refused with %s to %s', async (code, routeName) => {
  await openConfirmScreen({replacedBooking: buildBooking()});
  fakeServer.setError('POST /bookings/booking-1/change', 409, code);

  await pressButton('Change to this time');

  await waitFor(() =>
    expect(navigationRef.getCurrentRoute().name).toBe(routeName),
  );
});

it('names the current time in the picker of a change', async () => {
  await renderApp();

  await openScreen('SlotPicker', {
    clinicId: 'clinic-1',
    replacedBooking: buildBooking(),
  });

  expect(await screen.findByText(/^Now booked: .* 10:00/)).toBeOnTheScreen();
});

describe('a booking that succeeds after the patient went back', () => {
  beforeEach(async () => {
    let sendResponse;
    fakeServer.setHandler(
      'POST /bookings',
      () => new Promise(resolve => (sendResponse = resolve)),
    );
    await openConfirmScreen();
    await fillField(NOTE_LABEL, 'First visit');
    await pressButton('Book this time');
    await pressButton('Back');
    await act(async () => sendResponse([201, buildBooking()]));
  });

  it('is reported', async () => {
    expect(await screen.findByText("You're booked")).toBeOnTheScreen();
  });

  it('leaves no note for the next booking', async () => {
    await pressButton('11:00');

    expect(await screen.findByLabelText(NOTE_LABEL)).toHaveDisplayValue('');
  });
});

it('lists the new booking although the refetch fails', async () => {
  await openConfirmScreen();
  fakeServer.setResponse('POST /bookings', buildBooking());
  fakeServer.setError('GET /bookings', 500, 'internal_error');

  await pressButton('Book this time');
  await pressButton('Later');

  expect(await screen.findByText('Confirmed')).toBeOnTheScreen();
});

it('ends on the upcoming list after Book again from the past list', async () => {
  fakeServer.setList('GET /bookings', [buildBooking({status: 'completed'})]);
  fakeServer.setResponse('POST /bookings', buildBooking());
  await renderApp();
  await pressButton('Bookings');
  await pressButton('Past');

  await pressButton('Book again');
  await pressButton('11:00');
  await pressButton('Book this time');
  await pressButton('Later');

  expect(await screen.findByRole('button', {name: 'Upcoming'})).toBeSelected();
});

it.each([
  [true, /^We will e-mail you/],
  [false, /^Check Bookings for the answer/],
])(
  'tells a patient with isVerified %s where a request is answered',
  async (isVerified, expected) => {
    await renderApp({user: buildUser({isVerified})});

    await openScreen('BookingResult', {
      booking: buildBooking({status: 'requested'}),
    });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);

it('retries with the same idempotency key', async () => {
  await openConfirmScreen();
  fakeServer.setError('POST /bookings', 500, 'internal_error');
  await pressButton('Book this time');

  await pressButton('Retry');

  const [first, second] = fakeServer.listRequests('POST /bookings');
  expect(second.headers['Idempotency-Key']).toBe(
    first.headers['Idempotency-Key'],
  );
});

it('ignores a second tap while the booking is sent', async () => {
  await openConfirmScreen();
  fakeServer.setHandler('POST /bookings', () => new Promise(() => {}));

  await pressButton('Book this time');
  await pressButton('Book this time');

  expect(fakeServer.listRequests('POST /bookings')).toHaveLength(1);
});

it.each([
  [500, "You're booked"],
  [501, 'Use at most 500 characters.'],
])('answers a note of %i emoji with "%s"', async (emojiCount, expected) => {
  await openConfirmScreen();
  fakeServer.setResponse('POST /bookings', buildBooking());
  await fillField(NOTE_LABEL, '😀'.repeat(emojiCount));

  await pressButton('Book this time');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it.each(['confirmed', 'requested'])(
  'warns that a change gives up a confirmed time that was %s when the picker opened',
  async status => {
    fakeServer.setResponse(
      'GET /clinics/clinic-1',
      buildClinic({autoConfirm: false}),
    );

    await openConfirmScreen({replacedBooking: buildBooking({status})});

    expect(
      await screen.findByText(/You give up your confirmed time/),
    ).toBeOnTheScreen();
  },
);

it('shows the new price after price_changed', async () => {
  await openConfirmScreen();
  fakeServer.setError('POST /bookings', 409, 'price_changed');
  fakeServer.setResponse(
    'GET /clinics/clinic-1',
    buildClinic({menus: [buildMenu({priceYen: 4400})]}),
  );

  await pressButton('Book this time');

  expect(await screen.findByText('¥4,400')).toBeOnTheScreen();
});

it('opens the questionnaire from the result', async () => {
  await openConfirmScreen();
  fakeServer.setResponse('POST /bookings', buildBooking());
  fakeServer.setHandler('GET /bookings/booking-1', () => new Promise(() => {}));
  await pressButton('Book this time');

  await pressButton('Fill in now');

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Questionnaire',
    params: {bookingId: 'booking-1'},
  });
});

it('does not ask for a questionnaire that was carried over', async () => {
  await openConfirmScreen({replacedBooking: buildBooking()});
  fakeServer.setResponse(
    'POST /bookings/booking-1/change',
    buildBooking({questionnaireSentAt: '2027-01-08T00:00:00Z'}),
  );

  await pressButton('Change to this time');

  await screen.findByText("You're booked");
  expect(
    screen.queryByText('Fill in questionnaire now?'),
  ).not.toBeOnTheScreen();
});
