import path from 'node:path';
import { renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { client } from '../../api/client';
import { queryClient } from '../../api/queryClient';
import { createStandIn } from '../../api/standIn';
import { writeSignIn } from '../../storage/signIn';

export { createStandIn };

// The router's test library swaps in a mock that animates nothing; the real one runs under Jest.
jest.dontMock('react-native-reanimated');

const ROUTES = path.join(__dirname, '../../app');

/**
 * Launches the whole app at `url` against the stand-in `api`, signed in as `user` if one is given.
 * The router's test library turns on Jest's fake timers; `findBy…` and `waitFor` advance them.
 */
export async function renderApp(url = '/', { api = createStandIn(), user } = {}) {
  client.defaults.adapter = api.adapter;
  if (user) {
    const { id, email, displayName, role, createdAt, token } = user;
    await writeSignIn({ token, user: { id, email, displayName, role, createdAt } });
  }

  const app = renderRouter(ROUTES, { initialUrl: url });
  await waitFor(() => expect(screen.queryAllByText(/./)).not.toHaveLength(0));

  /** Closes the app and opens it again: only what is stored on the device survives. */
  function restart(nextUrl = url) {
    app.unmount();
    queryClient.clear();
    return renderApp(nextUrl, { api });
  }

  return Object.assign(app, { api, restart });
}
