import {fireEvent, screen, userEvent} from '@testing-library/react-native';
import {navigationRef} from '../../navigation/routes';
import {buildClinic, buildSlotPage, buildUser} from '../../testing/factories';
import {fakeServer} from '../../testing/fakeServer';
import {
  openScreen,
  pressButton,
  pressControl,
  renderApp,
} from '../../testing/renderApp';
import {
  buildLink,
  buildRecord,
  buildRecordPhoto,
  buildReport,
} from '../../testing/treatmentFactories';

async function openRecords(records, options?) {
  fakeServer.setList('GET /records', records);
  const device = await renderApp(options);
  await pressButton('Records');
  return device;
}

it('offers to copy the sign-up e-mail when no clinic is linked', async () => {
  const {clipboard} = await openRecords([]);

  await pressButton('Copy my e-mail');

  expect(clipboard.copyText).toHaveBeenCalledWith('patient@example.com');
});

it('leads a linked patient without records to their clinic', async () => {
  fakeServer.setList('GET /links', [buildLink()]);
  fakeServer.setResponse('GET /clinics/clinic-1', buildClinic());
  await openRecords([]);

  await pressButton('Book a visit');

  expect(await screen.findByText('Ask a question')).toBeOnTheScreen();
});

it('leads an unverified patient to verification', async () => {
  await openRecords([], {user: buildUser({isVerified: false})});

  await pressButton(/verify/i);

  expect(navigationRef.getCurrentRoute().name).toBe('VerifyEmail');
});

it('says that a report is due', async () => {
  fakeServer.setList('GET /links', [
    buildLink({nextReportDueAt: '2020-01-01T00:00:00Z'}),
  ]);

  await openRecords([]);

  expect(
    await screen.findByText('Progress report due · Test Clinic'),
  ).toBeOnTheScreen();
});

it.each([
  [7, 0, 'Pain 7 → 0'],
  [0, null, 'Pain before 0'],
  [null, 2, 'Pain after 2'],
])('shows pains %s and %s as "%s"', async (painBefore, painAfter, expected) => {
  await openRecords([buildRecord({painBefore, painAfter})]);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('tells a screen reader that a pain score is missing', async () => {
  await openRecords([buildRecord({painAfter: null})]);

  await pressButton(/Pain before 7/);

  expect(screen.getByLabelText('Pain not recorded')).toBeOnTheScreen();
});

it('charts self-reported pain', async () => {
  fakeServer.setList('GET /progress-reports', [buildReport({pain: 5})]);

  await openRecords([buildRecord()]);

  expect(await screen.findByLabelText(/Your reports: 5 on/)).toBeOnTheScreen();
});

it('filters the chart by period', async () => {
  await openRecords([
    buildRecord(),
    buildRecord({daysAgo: 200, painBefore: 9}),
  ]);
  await pressButton('3 months');

  await pressControl('radio', '1 year');

  expect(await screen.findByText('9 → 3')).toBeOnTheScreen();
});

it('shows all time when the last visit is older than three months', async () => {
  await openRecords([buildRecord({daysAgo: 200})]);

  expect(
    await screen.findByRole('button', {name: 'All time'}),
  ).toBeOnTheScreen();
});

it('filters the chart by clinic', async () => {
  const clinic = buildClinic({id: 'clinic-2', name: 'Other Clinic'});
  fakeServer.setList('GET /links', [
    buildLink(),
    buildLink({id: 'link-2', clinicId: clinic.id, clinic}),
  ]);
  await openRecords([
    buildRecord(),
    buildRecord({daysAgo: 2, clinicId: clinic.id, clinic, painAfter: 6}),
  ]);

  await pressControl('radio', 'Other Clinic');

  expect(await screen.findByText('7 → 6')).toBeOnTheScreen();
});

it('opens a record from its point in the chart', async () => {
  await openRecords([buildRecord()]);
  fireEvent(await screen.findByTestId('chart-plot'), 'layout', {
    nativeEvent: {layout: {width: 300}},
  });

  await userEvent.press(screen.getByTestId('chart-record-record-1'));

  expect(await screen.findByText('Keep the shoulder warm.')).toBeOnTheScreen();
});

it('opens the full-size photo', async () => {
  const photo = buildRecordPhoto();
  await openRecords([buildRecord({photos: [photo]})]);
  await pressButton(/Pain 7 → 3/);

  await pressButton('Photo before treatment');

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'PhotoViewer',
    params: {photo: {url: photo.url}},
  });
});

it('books again with the practitioner and menu of the record', async () => {
  fakeServer.setResponse('GET /clinics/clinic-1', buildClinic());
  fakeServer.setResponse('GET /clinics/clinic-1/slots', buildSlotPage([]));
  await openRecords([buildRecord()]);
  await pressButton(/Pain 7 → 3/);

  await pressButton('Book again');

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'SlotPicker',
    params: {clinicId: 'clinic-1', staffId: 'staff-1', menuId: 'menu-1'},
  });
});

it('says that a record is no longer shared', async () => {
  await renderApp();

  await openScreen('RecordDetail', {recordId: 'record-1'});

  expect(
    await screen.findByText('The clinic no longer shares it.'),
  ).toBeOnTheScreen();
});
