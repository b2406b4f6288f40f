import {screen} from '@testing-library/react-native';
import {buildCredentials} from '../../testing/factories';
import {fakeServer} from '../../testing/fakeServer';
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '../../testing/renderApp';

describe('sign-in', () => {
  async function submitSignIn() {
    await fillField('E-mail', 'patient@example.com');
    await fillField('Password', 'correct-password');
    await pressButton('Sign in');
  }

  it('stays signed in after a restart', async () => {
    fakeServer.setResponse('POST /auth/login', buildCredentials());
    fakeServer.setResponse('GET /me', buildCredentials().user);
    const device = await renderApp({user: null});
    await submitSignIn();
    await screen.findByRole('tab', {name: 'Search'});

    await restartApp(device);

    expect(await screen.findByRole('tab', {name: 'Search'})).toBeSelected();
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
