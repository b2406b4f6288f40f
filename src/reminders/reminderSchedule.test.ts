import {buildBooking, buildClinic} from '../testing/factories';
import {buildReminderSchedule, MAX_PENDING_COUNT} from './reminderSchedule';

// The phone is in Los Angeles, where daylight saving starts on March 14.
const NOW = '2027-03-08T12:00-08:00';
const BOOKING = buildBooking({start: '2027-03-12T10:00:00+09:00'});

function buildDueLink(nextReportDueAt, progressIntervalDays = 3) {
  return {clinicId: 'clinic-1', nextReportDueAt, progressIntervalDays};
}

function buildSchedule({bookings = [], links = [], now = NOW}) {
  return buildReminderSchedule({bookings, links, now: Date.parse(now)});
}

function matchTimes(...times) {
  return times.map(time => ({timestamp: Date.parse(time)}));
}

describe('a booking', () => {
  it('has reminders the evening before and two hours before', () => {
    expect(buildSchedule({bookings: [BOOKING]}).pending).toMatchObject(
      matchTimes('2027-03-11T19:00+09:00', '2027-03-12T08:00+09:00'),
    );
  });

  it("has its evening reminder at 19:00 across a change of the clinic's clock", () => {
    const booking = buildBooking({
      start: '2027-03-14T10:00-04:00',
      clinic: buildClinic({timeZone: 'America/New_York'}),
    });

    const [reminder] = buildSchedule({bookings: [booking]}).pending;

    expect(reminder.timestamp).toBe(Date.parse('2027-03-13T19:00-05:00'));
  });

  it('has no pending reminder in the past', () => {
    const {pending} = buildSchedule({
      bookings: [BOOKING],
      now: '2027-03-11T19:00+09:00',
    });

    expect(pending).toMatchObject(matchTimes('2027-03-12T08:00+09:00'));
  });

  it('has only its latest past reminder as due', () => {
    const {due} = buildSchedule({
      bookings: [BOOKING],
      now: '2027-03-12T09:00+09:00',
    });

    expect(due).toMatchObject(matchTimes('2027-03-12T08:00+09:00'));
  });

  it('has no reminder once it starts', () => {
    expect(buildSchedule({bookings: [BOOKING], now: BOOKING.start})).toEqual({
      due: [],
      pending: [],
    });
  });

  it.each(['cancelled', 'completed', 'no_show'])(
    'has no reminder when %s',
    status => {
      expect(buildSchedule({bookings: [{...BOOKING, status}]}).pending).toEqual(
        [],
      );
    },
  );
});

describe('a progress report', () => {
  it.each([
    ['2027-03-09T03:00-08:00', '2027-03-09T10:00-08:00'],
    ['2027-03-09T14:30-08:00', '2027-03-09T14:30-08:00'],
    ['2027-03-09T23:59-08:00', '2027-03-10T10:00-08:00'],
    ['2027-03-13T22:00-08:00', '2027-03-14T10:00-07:00'],
  ])('due at %s has its first reminder at %s', (dueTime, expectedTime) => {
    const [reminder] = buildSchedule({links: [buildDueLink(dueTime)]}).pending;

    expect(reminder.timestamp).toBe(Date.parse(expectedTime));
  });

  it("that is overdue has reminders at the clinic's interval", () => {
    const link = buildDueLink('2027-02-27T11:00-08:00', 2);

    expect(buildSchedule({links: [link]})).toMatchObject({
      due: matchTimes('2027-03-07T11:00-08:00'),
      pending: matchTimes(
        '2027-03-09T11:00-08:00',
        '2027-03-11T11:00-08:00',
        '2027-03-13T11:00-08:00',
      ),
    });
  });

  it('has no reminder while reporting is off', () => {
    expect(buildSchedule({links: [buildDueLink(null)]}).pending).toEqual([]);
  });
});

it('keeps the earliest reminders when there are more than a phone holds', () => {
  const links = Array(30).fill(buildDueLink('2027-04-01T12:00-07:00'));

  const {pending} = buildSchedule({bookings: [BOOKING], links});

  expect(pending).toHaveLength(MAX_PENDING_COUNT);
  expect(pending.at(-1).timestamp).toBe(Date.parse('2027-04-04T12:00-07:00'));
});
