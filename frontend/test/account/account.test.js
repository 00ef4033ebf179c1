import { act, screen, waitFor } from 'expo-router/testing-library';
import { Appearance } from 'react-native';
import { client } from '../../api/client';
import { queryClient } from '../../api/queryClient';
import { PASSWORD } from '../../api/standIn';
import { safeNext } from '../../components/account/useReturnAfterSignIn';
import { readSignIn } from '../../storage/signIn';
import { openTab, press, type } from '../support/actions';
import { createStandIn, renderApp } from '../support/renderApp';

const GUEST = 'You’re browsing as a guest';

async function openAccount() {
  const api = createStandIn();
  const user = api.addUser();
  const app = await renderApp('/account', { api, user });
  await screen.findByText(user.email);
  return Object.assign(app, { user });
}

describe('signing in', () => {
  test('a wrong password keeps the form, and the right one leads on with the link’s query', async () => {
    const api = createStandIn();
    const { email } = api.addUser();
    const app = await renderApp('/add-restaurant?name=Caf%C3%A9%20%26%20Bar', { api });
    await type('Email', email);
    await type('Password', 'not the password');
    await press('Sign in');
    await screen.findByText('That email and password don’t match an account.');

    await type('Password', PASSWORD);
    await press('Sign in');
    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Café & Bar');
    expect(app.getPathname()).toBe('/add-restaurant');
  });

  test.each([
    'https://example.com',
    '//example.com',
    '/\\example.com',
    '/\t/example.com',
    'tel:1',
    ['/a', '/b'],
    undefined,
  ])('the destination %j leads to Account instead', (next) =>
    expect(safeNext(next)).toBe('/account'),
  );

  test('sign-up shows each refusal beside its field', async () => {
    const api = createStandIn();
    const { email } = api.addUser();
    await renderApp('/sign-up', { api });
    await type('Name', 'Diner 2');
    await type('Email', 'diner2');
    await type('Password', 'short');
    await press('Create account');
    await screen.findByText(/^Enter an email address/);
    expect(screen.getByText('Use 8 to 128 characters.')).toBeOnTheScreen();

    await type('Email', email);
    await type('Password', PASSWORD);
    await press('Create account');
    await screen.findByText('An account with this email already exists.');

    await type('Email', 'diner2@example.com');
    await press('Create account');
    expect(await screen.findByText('Diner 2')).toBeOnTheScreen();
  });

  test('the typed email follows to the reset form, where a wrong code is named', async () => {
    await renderApp('/sign-in');
    await type('Email', 'diner1@example.com');
    await press('Forgot your password?');
    await type('Reset code', 'WRONG');
    await type('New password', PASSWORD);
    await press('Set new password');
    expect(await screen.findByText('That code is wrong or has expired.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('diner1@example.com');
  });

  test('the next person to sign in does not see the last one’s email', async () => {
    const api = createStandIn();
    await renderApp('/sign-in', { api });
    await type('Email', api.addUser().email);
    await type('Password', PASSWORD);
    await press('Sign in');
    await press('Sign out');
    await press('Sign in');
    expect(await screen.findByLabelText('Email')).toHaveDisplayValue('');
  });
});

describe('a sign-in', () => {
  test('is kept through a restart with no server', async () => {
    const app = await openAccount();
    app.api.fail();
    await app.restart();
    expect(await screen.findByText(app.user.email)).toBeOnTheScreen();
  });

  test('can be ended with no server, and leaves nothing of the account', async () => {
    const { api } = await openAccount();
    queryClient.setQueryData(['me', 'anything'], 'private');
    api.fail();
    await press('Sign out');

    await screen.findByText(GUEST);
    expect(await readSignIn()).toBeNull();
    expect(queryClient.getQueryData(['me', 'anything'])).toBeUndefined();
  });

  test('ends when its own token is refused, and not for another’s', async () => {
    const { api, user } = await openAccount();
    const askWith = (token) => act(() => client.get('/me', { token }).catch(() => {}));

    await askWith('an earlier token');
    expect(screen.getByText(user.email)).toBeOnTheScreen();

    api.data.sessions.clear();
    await askWith(user.token);
    expect(screen.getByText(GUEST)).toBeOnTheScreen();
  });
});

describe('Account', () => {
  test('offers the moderation queue once the role is granted', async () => {
    const { user } = await openAccount();
    expect(screen.queryByText('Moderation queue')).toBeNull();

    user.role = 'moderator';
    await openTab('Compare');
    await openTab('Account');
    expect(await screen.findByText('Moderation queue')).toBeOnTheScreen();
  });

  test('changes the password', async () => {
    const app = await openAccount();
    await press('Change password');
    await type('Current password', PASSWORD);
    await type('New password', 'another long password');
    await press('Save password');

    await waitFor(() => expect(app.getPathname()).toBe('/account'));
    expect(app.user.password).toBe('another long password');
  });

  test('deletes the account only after saying what goes, and shows a failure', async () => {
    const { api } = await openAccount();
    await press('Delete account');
    expect(screen.getByText(/erases your account, your reports/)).toBeOnTheScreen();

    const mend = api.refuse('DELETE /me', { status: 503, code: 'unavailable' });
    await press('Delete my account');
    await screen.findByText(/The server is unavailable/);
    expect(api.data.users).toHaveLength(1);

    mend();
    await press('Delete my account');
    await screen.findByText(GUEST);
    expect(api.data.users).toHaveLength(0);
  });

  test('keeps the chosen appearance, and hands it to the system', async () => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    const app = await openAccount();
    await press('Dark', 'radio');
    await app.restart();
    expect(await screen.findByRole('radio', { name: 'Dark' })).toBeChecked();
    expect(setColorScheme).toHaveBeenLastCalledWith('dark');

    await press('System', 'radio');
    expect(setColorScheme).toHaveBeenLastCalledWith('unspecified');
  });

  test('credits the data, once it can be fetched', async () => {
    const { api } = await openAccount();
    const mend = api.fail();
    await press('Data credits');
    await screen.findByText('You’re offline');

    mend();
    await press('Retry');
    expect(await screen.findByText('GeoNames, CC BY 4.0')).toBeOnTheScreen();
  });
});
