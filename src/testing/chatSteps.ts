import {focusManager, onlineManager} from '@tanstack/react-query';
import {act, screen} from '@testing-library/react-native';
import {buildPickedPhoto} from './chatFactories';
import {fakeServer} from './fakeServer';
import {fillField, openScreen, pressButton, renderApp} from './renderApp';

export async function openThreadScreen() {
  await openScreen('ChatThread', {clinicId: 'clinic-1'});
  await screen.findByLabelText('Message');
}

/** Mounts the app on the thread with `clinic-1`. Returns the device. */
export async function renderThread() {
  const device = await renderApp();
  await openThreadScreen();
  return device;
}

export async function sendText(text) {
  await fillField('Message', text);
  await pressButton('Send');
}

export async function pickPhoto(device, overrides = {}) {
  device.photoPicker.pickPhoto.mockResolvedValue({
    status: 'picked',
    photo: buildPickedPhoto(overrides),
  });
  await pressButton('Attach a photo');
}

export async function sendPhoto(device) {
  await pickPhoto(device);
  await screen.findByRole('button', {name: 'Remove the photo'});
  await pressButton('Send');
}

export function listDraftFiles(device) {
  return [...device.files.paths].filter(path => path.includes('/drafts/'));
}

export async function setAppFocused(isFocused) {
  await act(async () => focusManager.setFocused(isFocused));
}

export async function reconnectNetwork() {
  fakeServer.isReachable = true;
  await act(async () => onlineManager.setOnline(true));
}

export function stallResponse() {
  return new Promise(() => {});
}
