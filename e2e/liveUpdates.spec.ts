import {confirmBooking} from '../src/api/generated';
import {publishTestClinic} from './support/clinics';
import {expect, test} from './support/fixtures';
import {bookThroughApi} from './support/patients';
import {registerChart, writeRecord} from './support/treatment';
import {verifyPatientEmail} from './support/verification';

/** Returns an array that collects the frames which the app's sockets receive. */
function recordSocketFrames({page}) {
  const frames = [];
  page.on('websocket', socket =>
    socket.on('framereceived', ({payload}) => frames.push(payload)),
  );
  return frames;
}

function matchResourceChange(resource, id) {
  return expect.stringContaining(
    JSON.stringify(['resource:changed', {resource, id}]),
  );
}

test('a booking decision reaches the open app over the socket', async ({
  phone,
  patient,
  stack,
}) => {
  const clinic = await publishTestClinic(stack, {autoConfirm: false});
  const {id} = await bookThroughApi(patient, {
    slotId: clinic.slots[0].id,
    menuId: clinic.menu.id,
  });
  const frames = recordSocketFrames(phone);
  await phone.launchSignedIn(patient);
  await phone.openTab('Bookings');
  await expect(phone.getText('Requested')).toBeVisible();

  await confirmBooking({client: clinic.client, path: {id}});

  await expect(phone.getText('Confirmed')).toBeVisible();
  expect(frames).toContainEqual(matchResourceChange('bookings', id));
});

test('a newly shared record reaches the open app over the socket', async ({
  phone,
  patient,
  clinic,
  inbox,
}) => {
  await registerChart(clinic, patient);
  await verifyPatientEmail(patient, inbox);
  const frames = recordSocketFrames(phone);
  await phone.launchSignedIn(patient);
  await phone.openTab('Records');
  await expect(phone.getText('No records yet')).toBeVisible();

  const {id} = await writeRecord(clinic, patient);

  await expect(phone.getText('Pain 7 → 3')).toBeVisible();
  expect(frames).toContainEqual(matchResourceChange('records', id));
});
