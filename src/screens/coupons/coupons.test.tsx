import {screen} from '@testing-library/react-native';
import {
  buildBooking,
  buildClinic,
  buildMenu,
  buildSlot,
  buildSlotPage,
  buildTokyoTime,
} from '../../testing/factories';
import {fakeServer} from '../../testing/fakeServer';
import {
  openScreen,
  pressButton,
  pressControl,
  renderApp,
} from '../../testing/renderApp';

function buildCoupon(overrides = {}) {
  return {
    id: 'coupon-1',
    clinicId: 'clinic-1',
    clinic: buildClinic(),
    userId: null,
    title: 'Winter offer',
    discountYen: 500,
    discountPct: null,
    validUntil: buildTokyoTime('00:00', 30),
    ...overrides,
  };
}

async function openConfirmScreen(pickerParams = {}) {
  await renderApp();
  await openScreen('SlotPicker', {clinicId: 'clinic-1', ...pickerParams});
  await pressButton('11:00');
}

beforeEach(() => {
  fakeServer.setList('GET /coupons', [buildCoupon()]);
  fakeServer.setResponse(
    'GET /clinics/clinic-1',
    buildClinic({menus: [buildMenu({priceYen: 3333})]}),
  );
  fakeServer.setResponse(
    'GET /clinics/clinic-1/slots',
    buildSlotPage([buildSlot('11:00')]),
  );
});

it.each([
  [1, 'Ends today'],
  [2, '1 day left'],
  [30, /^Until /],
])(
  'labels a coupon that ends at midnight in %i days "%s"',
  async (dayOffset, expected) => {
    fakeServer.setList('GET /coupons', [
      buildCoupon({validUntil: buildTokyoTime('00:00', dayOffset)}),
    ]);
    await renderApp();

    await openScreen('Coupons');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  },
);

it('shows a guest the public coupons of a clinic', async () => {
  fakeServer.setList('GET /clinics/clinic-1/coupons', [
    buildCoupon({title: 'First visit offer'}),
  ]);
  await renderApp({user: null});

  await openScreen('ClinicDetail', {clinicId: 'clinic-1'});

  expect(await screen.findByText('First visit offer')).toBeOnTheScreen();
});

it.each([
  [{discountYen: 500}, '¥2,833'],
  [{discountYen: 5000}, '¥0'],
  [{discountYen: null, discountPct: 15}, '¥2,834'],
])('shows the total after %j as %s', async (discount, expected) => {
  fakeServer.setList('GET /coupons', [buildCoupon(discount)]);

  await openConfirmScreen({couponId: 'coupon-1'});

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('sends the selected coupon with the total shown', async () => {
  await openConfirmScreen();
  await pressButton(/Use a coupon/);
  await pressControl('radio', /Winter offer/);

  await pressButton('Book this time');

  expect(fakeServer.listRequests('POST /bookings')[0].body).toMatchObject({
    couponId: 'coupon-1',
    expectedTotalYen: 2833,
  });
});

it('keeps the selected coupon for another time after slot_taken', async () => {
  fakeServer.setError('POST /bookings', 409, 'slot_taken');
  await openConfirmScreen();
  await pressButton(/Use a coupon/);
  await pressControl('radio', /Winter offer/);

  await pressButton('Book this time');
  await pressButton('11:00');

  expect(await screen.findByText('Coupon applied')).toBeOnTheScreen();
});

it('keeps a removed coupon removed after slot_taken', async () => {
  fakeServer.setError('POST /bookings', 409, 'slot_taken');
  await openConfirmScreen({couponId: 'coupon-1'});
  await pressButton('Change coupon');
  await pressControl('radio', 'No coupon');

  await pressButton('Book this time');
  await pressButton('11:00');

  expect(await screen.findByText('Use a coupon')).toBeOnTheScreen();
});

it('withdraws the Retry of a failed booking after a change of coupon', async () => {
  fakeServer.setError('POST /bookings', 500, 'internal_error');
  await openConfirmScreen();
  await pressButton('Book this time');
  await screen.findByRole('button', {name: 'Retry'});

  await pressButton(/Use a coupon/);
  await pressControl('radio', /Winter offer/);

  expect(screen.queryByRole('button', {name: 'Retry'})).not.toBeOnTheScreen();
});

it('disables booking until the chosen coupon has loaded', async () => {
  fakeServer.setHandler('GET /coupons', () => new Promise(() => {}));

  await openConfirmScreen({couponId: 'coupon-1'});

  expect(screen.getByRole('button', {name: 'Book this time'})).toBeDisabled();
});

it.each([
  ['11:01', 'Coupon carried over'],
  ['11:00', /does not carry over/],
])(
  'says of a coupon valid until %s, in a change to 11:00, "%s"',
  async (time, expected) => {
    fakeServer.setList('GET /coupons', [
      buildCoupon({validUntil: buildTokyoTime(time)}),
    ]);

    await openConfirmScreen({
      replacedBooking: buildBooking({couponId: 'coupon-1'}),
    });

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  },
);

it('removes the coupon in a change', async () => {
  await openConfirmScreen({
    replacedBooking: buildBooking({couponId: 'coupon-1'}),
  });
  await pressButton('Change coupon');
  await pressControl('radio', 'No coupon');

  await pressButton('Change to this time');

  const [request] = fakeServer.listRequests('POST /bookings/booking-1/change');
  expect(request.body).toMatchObject({couponId: null, expectedTotalYen: 3333});
});
