import {buildRecord, buildReport} from '../../../testing/treatmentFactories';
import {
  computeMovingAverage,
  createTimeScale,
  listTouchAreas,
  plotPoints,
} from './chartLayout';
import {buildHeadline, describeChart} from './chartSummary';
import {filterBySeries, listPainPoints} from './painPoints';
import {listTimeTicks} from './timeTicks';

const WIDTH = 300;

function layOutRecords(records) {
  const painPoints = listPainPoints(records, []);
  const scale = createTimeScale(painPoints, WIDTH);
  const points = plotPoints(painPoints, scale);
  const labels = listTimeTicks(points, scale, 1).map(tick => tick.label);
  return {points, labels};
}

function buildRecordsOn(...dates) {
  return dates.map(date => buildRecord({id: date, date: `${date}T01:00:00Z`}));
}

it('plots a painAfter of 0 and omits a missing one', () => {
  const records = [
    buildRecord({daysAgo: 1, painAfter: 0}),
    buildRecord({daysAgo: 2, painAfter: null}),
  ];

  const points = filterBySeries(listPainPoints(records, []), 'after');

  expect(points).toMatchObject([{sourceId: 'record-1', pain: 0}]);
});

it("dates a point in the clinic's time zone", () => {
  const [point] = listPainPoints(
    [buildRecord({date: '2027-03-09T16:00:00Z'})],
    [],
  );

  expect(point.date).toBe('2027-03-10');
});

it('spaces visits by the time between them', () => {
  const {points} = layOutRecords(
    buildRecordsOn('2020-03-01', '2020-03-02', '2020-03-11'),
  );

  expect(filterBySeries(points, 'after').map(({x}) => x)).toEqual([
    20, 46, 280,
  ]);
});

it('centres a single point', () => {
  const {points} = layOutRecords([buildRecord({painAfter: null})]);

  expect(points).toMatchObject([{x: WIDTH / 2}]);
});

it('omits a day label that would overlap a later one', () => {
  const {labels} = layOutRecords(
    buildRecordsOn('2020-03-01', '2020-03-29', '2020-03-30'),
  );

  expect(labels).toEqual(['Mar 30', 'Mar 1']);
});

it.each([
  ['2020-01-15', ['Apr 2020', 'Jul 2020', 'Oct 2020']],
  ['2018-01-15', ['Jan 2019', 'Jan 2020']],
  ['2011-01-15', ['Jan 2012', 'Jan 2015', 'Jan 2018']],
])('labels months on an axis from %s to November 2020', (start, expected) => {
  const {labels} = layOutRecords(buildRecordsOn(start, '2020-11-15'));

  expect(labels).toEqual(expected);
});

it('splits the touch area between close visits', () => {
  const {points} = layOutRecords(
    buildRecordsOn('2020-03-01', '2020-03-02', '2020-03-11'),
  );

  expect(listTouchAreas(points)).toMatchObject([
    {left: -2, width: 35},
    {left: 33, width: 35},
    {left: 258, width: 44},
  ]);
});

it('averages only nearby scores', () => {
  const positions = [
    {x: 0, y: 10},
    {x: 0, y: 30},
    {x: 100, y: 80},
  ];

  expect(computeMovingAverage(positions).map(({y}) => y)).toEqual([20, 20, 80]);
});

it.each([
  [
    [
      {daysAgo: 1, painAfter: 1},
      {daysAgo: 9, painBefore: 8},
    ],
    [{}],
    '8 → 1',
    'in 2 visits',
  ],
  [[{painAfter: null}], [], '7/10', 'in 1 visit'],
  [[], [{pain: 2}, {daysAgo: 4, pain: 5}], '5 → 2', 'in 2 reports'],
])(
  'builds the headline of records %j and reports %j',
  (records, reports, change, extent) => {
    const points = listPainPoints(
      records.map(buildRecord),
      reports.map(buildReport),
    );

    expect(buildHeadline(points)).toEqual({change, extent});
  },
);

it('describes each series for screen readers', () => {
  const records = [
    buildRecord({date: '2020-03-02T01:00:00Z', painBefore: 8, painAfter: null}),
    buildRecord({date: '2020-03-09T01:00:00Z', painBefore: 6, painAfter: 2}),
  ];

  expect(describeChart(listPainPoints(records, []))).toBe(
    'Pain over time, from 0 to 10. ' +
      'Before treatment: from 8 on Mon, Mar 2, 2020 to 6 on Mon, Mar 9, 2020, lowest 6, highest 8. ' +
      'After treatment: 2 on Mon, Mar 9, 2020.',
  );
});
