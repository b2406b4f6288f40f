import {screen} from '@testing-library/react-native';
import {buildUser} from '../../testing/factories';
import {fakeServer} from '../../testing/fakeServer';
import {
  fillField,
  openScreen,
  pressButton,
  renderApp,
} from '../../testing/renderApp';

describe('profile', () => {
  async function openProfile(user = buildUser()) {
    await renderApp({user});
    await pressButton('My page');
    await pressButton(/^Edit profile/);
  }

  it('shows the saved name on My page', async () => {
    fakeServer.setHandler('PATCH /me', ({body}) => [200, buildUser(body)]);
    await openProfile();
    await fillField('Name', 'New Name');

    await pressButton('Save');

    expect(
      await screen.findByRole('button', {name: /^Edit profile, New Name/}),
    ).toBeOnTheScreen();
  });

  it('sends a full-width birth year as a number', async () => {
    await openProfile();
    await fillField('Birth year', '１９５８');

    await pressButton('Save');

    expect(fakeServer.listRequests('PATCH /me')[0].body.birthYear).toBe(1958);
  });

  it('explains a birth year that can no longer change', async () => {
    await openProfile(buildUser({canChangeBirthYear: false}));

    expect(screen.getByText(/cannot be changed again/)).toBeOnTheScreen();
  });

  it('keeps the input after a failed save', async () => {
    fakeServer.setError('PATCH /me', 500, 'internal_error');
    await openProfile();
    await fillField('Name', 'New Name');

    await pressButton('Save');

    await screen.findByRole('button', {name: 'Retry'});
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('New Name');
  });

  it('withdraws the Retry of a failed save after a further edit', async () => {
    fakeServer.setError('PATCH /me', 500, 'internal_error');
    await openProfile();
    await pressButton('Save');
    await screen.findByRole('button', {name: 'Retry'});

    await fillField('Name', 'New Name');

    expect(screen.queryByRole('button', {name: 'Retry'})).not.toBeOnTheScreen();
  });

  it('discards an edit after asking', async () => {
    await openProfile();
    await fillField('Name', 'New Name');

    await pressButton('Back');
    await pressButton('Discard');

    expect(
      await screen.findByRole('button', {name: /^Edit profile, Test Patient/}),
    ).toBeOnTheScreen();
  });
});

describe('password change', () => {
  beforeEach(async () => {
    await renderApp();
    await openScreen('ChangePassword');
    await fillField('Current password', 'correct-password');
    await fillField('New password', 'new-password');
  });

  it('confirms the change', async () => {
    fakeServer.setResponse('POST /me/password', '', 204);

    await pressButton('Save new password');

    expect(
      await screen.findByText('Your password was changed'),
    ).toBeOnTheScreen();
  });

  it('shows a wrong current password under its field', async () => {
    fakeServer.setError('POST /me/password', 400, 'wrong_password', {
      currentPassword: 'For developers',
    });

    await pressButton('Save new password');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'This is not your current password.',
    );
  });
});
