import {render, screen} from '@testing-library/react-native';
import {App} from '../../../App';
import {createFakeDevice} from '../../testing/fakeDevice';
import {API_URL, pressButton} from '../../testing/renderApp';

function renderAppThatFailsOnce() {
  const device = createFakeDevice();
  jest
    .spyOn(device.keychain, 'readSecret')
    .mockRejectedValueOnce(new Error('Injected failure'));
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  render(<App apiUrl={API_URL} device={device} />);
}

it('says that something went wrong', async () => {
  renderAppThatFailsOnce();

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
});

it('starts the app again on Restart', async () => {
  renderAppThatFailsOnce();

  await pressButton('Restart the app');

  expect(
    await screen.findByRole('button', {name: 'Sign in'}),
  ).toBeOnTheScreen();
});
