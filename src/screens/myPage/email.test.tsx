import {screen} from '@testing-library/react-native';
import {buildUser} from '../../testing/factories';
import {fakeServer} from '../../testing/fakeServer';
import {
  fillField,
  openScreen,
  pressButton,
  renderApp,
} from '../../testing/renderApp';

describe('verification', () => {
  beforeEach(async () => {
    await renderApp({user: buildUser({isVerified: false})});
    await pressButton('My page');
    await pressButton(/^Verify your e-mail/);
    await fillField('6-digit code', '１２３ ４５６');
  });

  it('sends a full-width code in its clean form', async () => {
    await pressButton('Verify');

    expect(fakeServer.listRequests('POST /auth/verify-email')[0].body).toEqual({
      verificationCode: '123456',
    });
  });

  it('removes the notice from My page', async () => {
    fakeServer.setResponse('POST /auth/verify-email', buildUser());

    await pressButton('Verify');

    await screen.findByText('Linked clinics');
    expect(screen.queryByText(/^Verify your e-mail/)).toBeNull();
  });

  it.each([
    [400, 'invalid_code', 'This code is incorrect or has expired.'],
    [409, 'email_taken', 'This e-mail already has an account.'],
  ])('explains %i %s', async (status, code, message) => {
    fakeServer.setError('POST /auth/verify-email', status, code, {
      verificationCode: 'For developers',
    });

    await pressButton('Verify');

    expect(await screen.findByRole('alert')).toHaveTextContent(message);
  });

  it('sends a new code', async () => {
    fakeServer.setResponse('POST /auth/verify-email/resend', '', 204);

    await pressButton('Send a new code');

    expect(
      await screen.findByText('A new code is on its way'),
    ).toBeOnTheScreen();
  });
});

describe('e-mail change', () => {
  const pendingUser = buildUser({pendingEmail: 'new@example.com'});

  async function submitEmail(email) {
    await renderApp();
    await openScreen('ChangeEmail');
    await fillField('New e-mail', email);
    await fillField('Current password', 'correct-password');
    await pressButton('Send code');
  }

  it('asks for the code that went to the new address', async () => {
    fakeServer.setResponse('POST /me/email', pendingUser);

    await submitEmail('new@example.com');

    expect(
      await screen.findByText(
        'Enter the code that we sent to new@example.com.',
      ),
    ).toBeOnTheScreen();
  });

  it('refuses the current address', async () => {
    await submitEmail('Patient＠example.com');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'This is already your e-mail.',
    );
  });

  it('can be cancelled', async () => {
    fakeServer.setResponse('DELETE /me/pending-email', buildUser());
    await renderApp({user: pendingUser});
    await pressButton('My page');
    await pressButton(/^Verify new@example.com/);

    await pressButton('Keep my current e-mail');

    await screen.findByText('Linked clinics');
    expect(screen.queryByText(/new@example.com/)).toBeNull();
  });
});
