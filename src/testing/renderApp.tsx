import AsyncStorage from '@react-native-async-storage/async-storage';
import {focusManager, onlineManager} from '@tanstack/react-query';
import {
  act,
  fireEvent,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import {App} from '../../App';
import {INSTALLATION_KEY} from '../account/CredentialStore';
import {navigationRef} from '../navigation/routes';
import {buildCredentials, buildUser} from './factories';
import {createFakeDevice} from './fakeDevice';
import {fakeServer} from './fakeServer';

export const API_URL = 'http://localhost';

async function mountApp(device) {
  // A phone refuses text outside `Text`, which the test renderer and the preview accept.
  render(<App apiUrl={API_URL} device={device} />, {
    unstable_validateStringsRenderedWithinText: true,
  });
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

/** Mounts the whole app on `fakeServer`, signed in unless `user` is null. Returns the device. */
export async function renderApp({
  user = buildUser(),
  device = createFakeDevice(),
} = {}) {
  if (user) {
    fakeServer.setResponse('GET /me', user);
    await AsyncStorage.setItem(INSTALLATION_KEY, 'true');
    await device.keychain.writeSecret(JSON.stringify(buildCredentials({user})));
  }
  await mountApp(device);
  return device;
}

/** Starts the app again from what `device` and AsyncStorage hold. */
export async function restartApp(device) {
  screen.unmount();
  await mountApp(device);
}

export async function openScreen(name, params?) {
  await act(async () => navigationRef.navigate(name, params));
}

export async function disconnectNetwork() {
  fakeServer.isReachable = false;
  await act(async () => onlineManager.setOnline(false));
}

export async function returnToForeground() {
  await act(async () => focusManager.setFocused(false));
  await act(async () => focusManager.setFocused(true));
}

export async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, {name}));
}

export async function pressButton(name) {
  await pressControl('button', name);
}

/** On iOS a tab is a button, which its selection state tells from another of the same name. */
export async function pressTab(name) {
  const buttons = await screen.findAllByRole('button', {name});
  await userEvent.press(
    buttons.find(({props}) => props.accessibilityState.selected !== undefined),
  );
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
