import {screen} from '@testing-library/react-native';
import {navigationRef} from '../../navigation/routes';
import {
  buildBooking,
  buildClinic,
  buildMenu,
  buildSlot,
  buildSlotPage,
} from '../../testing/factories';
import {fakeServer} from '../../testing/fakeServer';
import {
  fillField,
  openScreen,
  pressButton,
  renderApp,
} from '../../testing/renderApp';

const NOTE_LABEL = 'Note to the clinic (optional)';

async function openConfirmScreen({
  clinic = buildClinic(),
  replacedBooking = undefined,
} = {}) {
  fakeServer.setResponse('GET /clinics/clinic-1', clinic);
  fakeServer.setResponse(
    'GET /clinics/clinic-1/slots',
    buildSlotPage([buildSlot('11:00')]),
  );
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

it('warns that a change without autoconfirm gives up the confirmed time', async () => {
  await openConfirmScreen({
    clinic: buildClinic({autoConfirm: false}),
    replacedBooking: buildBooking(),
  });

  expect(
    await screen.findByText(/You give up your confirmed time/),
  ).toBeOnTheScreen();
});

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
