import {screen, waitFor} from '@testing-library/react-native';
import {navigationRef} from '../../navigation/routes';
import {buildClinic, buildTokyoTime, buildUser} from '../../testing/factories';
import {fakeServer} from '../../testing/fakeServer';
import {
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '../../testing/renderApp';
import {buildLink} from '../../testing/treatmentFactories';

async function openMyPage(options?) {
  const device = await renderApp(options);
  await pressButton('My page');
  return device;
}

describe('linked clinics', () => {
  it.each([
    [true, 'ProgressReport'],
    [false, 'ClinicDetail'],
  ])('with progressEnabled %s lead to %s', async (progressEnabled, name) => {
    fakeServer.setList('GET /links', [buildLink({progressEnabled})]);
    fakeServer.setResponse('GET /clinics/clinic-1', buildClinic());
    await openMyPage();

    await pressButton(/Test Clinic/);

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name,
      params: {clinicId: 'clinic-1'},
    });
  });

  it('say how to link when there are none', async () => {
    await openMyPage();

    expect(
      await screen.findByText('Give your sign-up e-mail to your clinic.'),
    ).toBeOnTheScreen();
  });
});

it('counts the active coupons', async () => {
  const validUntil = buildTokyoTime('00:00', 30);
  fakeServer.setList('GET /coupons', [
    {id: 'coupon-1', validUntil},
    {id: 'coupon-2', validUntil},
  ]);

  await openMyPage();

  await waitFor(() =>
    expect(screen.getByRole('button', {name: /Coupons/})).toHaveTextContent(
      'Coupons2',
    ),
  );
});

it('shows a name that was changed on another phone', async () => {
  const device = await renderApp();
  fakeServer.setResponse('GET /me', buildUser({displayName: 'New Name'}));

  await restartApp(device);

  await pressButton('My page');
  expect(await screen.findByText('New Name')).toBeOnTheScreen();
});

describe('language', () => {
  it('is sent to the server', async () => {
    await openMyPage();

    await pressButton(/Language/);
    await pressControl('radio', '日本語');

    await waitFor(() =>
      expect(fakeServer.listRequests('PATCH /me')[0].body).toEqual({
        locale: 'ja',
      }),
    );
  });

  it('can be changed by a guest', async () => {
    await renderApp({user: null});
    await pressButton('Look around first');
    await pressButton('My page');

    await pressButton(/Language/);
    await pressControl('radio', '日本語');

    expect(
      await screen.findByRole('button', {name: 'ログイン'}),
    ).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  it('erases the tokens once confirmed', async () => {
    const device = await openMyPage();
    await pressButton('Sign out');

    await pressButton('Sign out of this phone');

    await screen.findByText('You are signed out');
    expect(await device.keychain.readSecret()).toBeNull();
  });

  it('keeps the tokens when the sheet is dismissed', async () => {
    const device = await openMyPage();
    await pressButton('Sign out');

    await pressButton('Stay signed in');

    expect(await device.keychain.readSecret()).not.toBeNull();
  });
});
