import {screen} from '@testing-library/react-native';
import {buildClinic, buildClinicCard} from '../../testing/factories';
import {fakeServer} from '../../testing/fakeServer';
import {openScreen, pressControl, renderApp} from '../../testing/renderApp';

async function openClinic() {
  fakeServer.setResponse('GET /clinics/clinic-1', buildClinic());
  await renderApp();
  await openScreen('ClinicDetail', {clinicId: 'clinic-1'});
}

it('fills the heart before the server answers', async () => {
  fakeServer.setHandler('PUT /favorites/clinic-1', () => new Promise(() => {}));
  await openClinic();

  await pressControl('checkbox', 'Favourite');

  expect(
    await screen.findByRole('checkbox', {name: 'Favourite', checked: true}),
  ).toBeOnTheScreen();
});

it('empties the heart when the write fails', async () => {
  fakeServer.setError('PUT /favorites/clinic-1', 500, 'internal_error');
  await openClinic();

  await pressControl('checkbox', 'Favourite');

  await screen.findByRole('button', {name: 'Retry'});
  expect(
    await screen.findByRole('checkbox', {name: 'Favourite', checked: false}),
  ).toBeOnTheScreen();
});

it('removes a favourite', async () => {
  fakeServer.setList('GET /favorites', [buildClinicCard()]);
  await openClinic();
  await screen.findByRole('checkbox', {name: 'Favourite', checked: true});

  await pressControl('checkbox', 'Favourite');

  expect(fakeServer.listRequests('DELETE /favorites/clinic-1')).toHaveLength(1);
});
