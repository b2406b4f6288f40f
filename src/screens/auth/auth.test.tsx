import {screen} from '@testing-library/react-native';
import {
  buildClinic,
  buildCredentials,
  buildUser,
} from '../../testing/factories';
import {fakeServer} from '../../testing/fakeServer';
import {
  fillField,
  openScreen,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '../../testing/renderApp';

beforeEach(() => {
  fakeServer.setResponse('POST /auth/login', buildCredentials());
  fakeServer.setResponse('GET /me', buildUser());
});

describe('sign-in', () => {
  async function submitSignIn() {
    await fillField('E-mail', 'patient@example.com');
    await fillField('Password', 'correct-password');
    await pressButton('Sign in');
  }

  it('stays signed in after a restart', async () => {
    const device = await renderApp({user: null});
    await submitSignIn();
    await screen.findByRole('button', {name: 'Search'});

    await restartApp(device);

    expect(await screen.findByRole('button', {name: 'Search'})).toBeSelected();
  });

  it('shows refused credentials under the password', async () => {
    fakeServer.setError('POST /auth/login', 401, 'invalid_credentials');
    await renderApp({user: null});

    await submitSignIn();

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'The e-mail or password is incorrect.',
    );
  });

  it('switches to Japanese', async () => {
    await renderApp({user: null});

    await pressButton('日本語');

    expect(
      await screen.findByRole('button', {name: 'ログイン'}),
    ).toBeOnTheScreen();
  });
});

describe('sign-up', () => {
  beforeEach(async () => {
    await renderApp({user: null});
    await pressButton('Create an account');
    await fillField('E-mail', ' Hana＠Example.com ');
    await fillField('Password', 'correct-password');
    await fillField('Name', 'Test Patient');
    await fillField('Birth year', '１９５８');
    await pressControl('radio', 'Female');
  });

  it('sends full-width input in its clean form', async () => {
    await pressControl('checkbox', /health data/);

    await pressButton('Sign up');

    expect(fakeServer.listRequests('POST /auth/signup')[0].body).toMatchObject({
      email: 'hana@example.com',
      birthYear: 1958,
    });
  });

  it('explains a long vowel mark typed for a hyphen', async () => {
    await fillField('E-mail', 'hanaーy@example.com');

    await pressButton('Sign up');

    expect(screen.getByText(/^Use only half-width/)).toBeOnTheScreen();
  });

  it('asks before Back discards the input', async () => {
    await pressButton('Back');

    expect(screen.getByText('Discard what you entered?')).toBeOnTheScreen();
  });

  it('requires consent', async () => {
    await pressButton('Sign up');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Your consent is needed to create an account.',
    );
  });

  it.each([
    [409, 'email_taken', undefined, 'This e-mail already has an account.'],
    [
      400,
      'invalid_request',
      {email: 'Invalid domain'},
      'Please check this entry.',
    ],
  ])(
    'keeps the input after %i %s',
    async (status, code, fieldErrors, message) => {
      fakeServer.setError('POST /auth/signup', status, code, fieldErrors);
      await pressControl('checkbox', /health data/);

      await pressButton('Sign up');

      await screen.findByText(message);
      expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(
        'Hana＠Example.com',
      );
    },
  );
});

describe('sign-in that interrupts a guest', () => {
  beforeEach(async () => {
    fakeServer.setResponse('GET /clinics/clinic-1', buildClinic());
    await renderApp({user: null});
    await pressButton('Look around first');
    await openScreen('ClinicDetail', {clinicId: 'clinic-1'});
    await pressButton('Ask a question');
  });

  it('says why it opened', () => {
    expect(
      screen.getByText('Sign in or create an account to continue.'),
    ).toBeOnTheScreen();
  });

  it.each(['Back', 'Not now'])('returns to the clinic on "%s"', async name => {
    await pressButton(name);

    expect(await screen.findByText('Test Clinic')).toBeOnTheScreen();
  });
});

describe('password reset', () => {
  beforeEach(async () => {
    fakeServer.setResponse('POST /auth/reset/confirm', '', 204);
    await renderApp({user: null});
    await openScreen('NewPassword', {email: 'patient@example.com'});
    await fillField('6-digit code', '123456');
    await fillField('New password', 'new-password');
  });

  it('signs in with the new password', async () => {
    await pressButton('Set new password');

    expect(await screen.findByRole('button', {name: 'Search'})).toBeSelected();
  });

  it('confirms the new password when the sign-in after it fails', async () => {
    fakeServer.setError('POST /auth/login', 500, 'internal_error');

    await pressButton('Set new password');

    expect(
      await screen.findByText('Password changed. Sign in with the new one.'),
    ).toBeOnTheScreen();
  });
});
