import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {buildClinic, buildSlot, buildSlotPage} from '../../testing/factories';
import {fakeServer} from '../../testing/fakeServer';
import {
  disconnectNetwork,
  openScreen,
  pressButton,
  renderApp,
} from '../../testing/renderApp';

beforeEach(async () => {
  fakeServer.setResponse('GET /clinics/clinic-1', buildClinic());
  fakeServer.setResponse(
    'GET /clinics/clinic-1/slots',
    buildSlotPage([buildSlot('10:00')]),
  );
  await renderApp();
  await openScreen('ClinicDetail', {clinicId: 'clinic-1'});
  await screen.findByText('Test Clinic');
});

it('hands the coordinates to the map app', async () => {
  await pressButton(/Open in map/);

  expect(Linking.openURL).toHaveBeenCalledWith(
    expect.stringContaining('35.6467,139.7101'),
  );
});

it('disables Book while offline', async () => {
  await disconnectNetwork();

  expect(screen.getByRole('button', {name: 'Book'})).toBeDisabled();
});

it('opens the picker with the practitioner of a profile', async () => {
  await pressButton(/Test Practitioner/);

  await pressButton('Book with this person');

  expect(
    await screen.findByRole('radio', {name: 'Test Practitioner'}),
  ).toBeChecked();
});
