import {focusManager} from '@tanstack/react-query';
import {screen, waitFor} from '@testing-library/react-native';
import {
  buildBooking,
  buildClinic,
  buildMenu,
  buildSlot,
  buildSlotPage,
  buildUser,
  TODAY,
} from '../../testing/factories';
import {fakeServer} from '../../testing/fakeServer';
import {openScreen, pressButton, renderApp} from '../../testing/renderApp';
import {addDays} from '../../utils/dates';

const DATE = addDays(TODAY, 3);
const OPENED = {notifiedAt: '2027-01-08T00:00:00Z'};
const ACKNOWLEDGE_ROUTE = 'POST /waitlist/entry-1/acknowledge';
const REQUEST = {
  clinicId: 'clinic-1',
  date: DATE,
  menuId: 'menu-1',
  staffId: null,
  female: true,
};

function buildEntry(overrides = {}) {
  return {
    ...REQUEST,
    id: 'entry-1',
    clinic: buildClinic(),
    menu: buildMenu(),
    staff: null,
    notifiedAt: null,
    isAcknowledged: false,
    ...overrides,
  };
}

async function openJoinSheet(user = buildUser()) {
  await renderApp({user});
  await openScreen('SlotPicker', {
    clinicId: 'clinic-1',
    date: DATE,
    female: true,
  });
  await pressButton(/Join the waitlist for this day/);
}

async function openBookings(entries) {
  fakeServer.setList('GET /waitlist', entries);
  await renderApp();
  await pressButton('Bookings');
  await screen.findAllByRole('heading', {name: /^Waitlist/});
}

beforeEach(() => {
  fakeServer.setResponse('GET /clinics/clinic-1', buildClinic());
  fakeServer.setResponse(
    'GET /clinics/clinic-1/slots',
    buildSlotPage([buildSlot('10:00', 1), buildSlot('16:00', 3)]),
  );
});

it('joins with the day, menu and practitioner of the picker', async () => {
  await openJoinSheet();

  await pressButton('Join the waitlist');

  expect(fakeServer.listRequests('POST /waitlist')[0].body).toEqual(REQUEST);
});

it('promises no mail to an unverified address', async () => {
  await openJoinSheet(buildUser({isVerified: false}));

  expect(screen.getByText(/verify your address/)).toBeOnTheScreen();
});

it('lists openings above the visits and waiting entries below them', async () => {
  fakeServer.setList('GET /bookings', [buildBooking()]);

  await openBookings([buildEntry(), buildEntry({...OPENED, id: 'entry-2'})]);

  const headings = screen.getAllByRole('heading', {
    name: /^(Waitlist|Tomorrow)/,
  });
  expect(headings.map(heading => heading.props.children)).toEqual([
    'Waitlist openings',
    'Tomorrow',
    'Waitlist',
  ]);
});

it('removes an entry from Bookings', async () => {
  await openBookings([buildEntry()]);
  fakeServer.setHandler('DELETE /waitlist/entry-1', () => {
    fakeServer.setList('GET /waitlist', []);
    return [204];
  });

  await pressButton(/Leave the waitlist for/);
  await pressButton('Leave waitlist');

  await waitFor(() =>
    expect(screen.queryByText('Waiting')).not.toBeOnTheScreen(),
  );
});

it.each(['View', 'See open times'])(
  'lands on the opened day from "%s"',
  async buttonName => {
    await openBookings([buildEntry(OPENED)]);

    await pressButton(buttonName);

    expect(
      await screen.findByRole('button', {name: '16:00'}),
    ).toBeOnTheScreen();
  },
);

it('acknowledges the opening that it shows', async () => {
  await openBookings([buildEntry(OPENED)]);

  expect(fakeServer.listRequests(ACKNOWLEDGE_ROUTE)).not.toEqual([]);
});

it('shows no toast for an acknowledged opening', async () => {
  await openBookings([buildEntry({...OPENED, isAcknowledged: true})]);

  expect(screen.queryByText('A time has opened')).not.toBeOnTheScreen();
});

it('does not acknowledge an opening in the background', async () => {
  focusManager.setFocused(false);

  await openBookings([buildEntry(OPENED)]);

  expect(fakeServer.listRequests(ACKNOWLEDGE_ROUTE)).toEqual([]);
});

it('shows one toast for several openings', async () => {
  await openBookings([
    buildEntry(OPENED),
    buildEntry({...OPENED, id: 'entry-2'}),
  ]);

  expect(
    screen.getByText('Times have opened on 2 of your waitlists'),
  ).toBeOnTheScreen();
});
