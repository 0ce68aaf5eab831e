// The whole app from index.js, on the phone's code path, against the real server.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createPhone, nativeModulesOf } from './support/nativeModules';

/** Most of it goes to Babel, at a screen's first opening. */
const PATIENCE = 120_000;
jest.setTimeout(5 * PATIENCE);

const server = fork(join(__dirname, '../../e2e/support/phoneServer.ts'), {
  execArgv: ['--import', 'tsx'],
});
const started = once(server, 'message');
const phone = createPhone();
/** Requests to any other server, such as NetInfo's default check. None is sent. */
const strangers: string[] = [];
const { fetch: send } = global;
global.fetch = async (request, options) => {
  const { url } = new Request(
    request instanceof Request ? request.url : request,
  );
  if (!url.startsWith('http://127.0.0.1:')) {
    strangers.push(url);
    throw new Error('No such network.');
  }
  return send(request, options);
};
let kill = () => {};
afterEach(() => kill());
afterAll(() => server.kill());

/** A cold start: every module is loaded anew, and only `phone` is remembered. */
async function launch() {
  jest.resetModules();
  const { AppRegistry, NativeModules } = require('react-native');
  Object.assign(NativeModules, nativeModulesOf(phone));
  Object.assign(global, { WebSocket: require('ws') });
  require('@shopify/flash-list/jestSetup');
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('../index');
  const App = (register.mock.calls[0][1] as any)();

  const library = require('@testing-library/react-native/pure');
  library.configure({ asyncUtilTimeout: PATIENCE });
  const screen = library.render(require('react').createElement(App));
  // The store and the socket change screens by themselves, outside any `act`.
  Object.assign(global, { IS_REACT_ACT_ENVIRONMENT: false });
  const { fireEvent, waitFor } = library;
  const [frame] = await waitFor(() =>
    screen.UNSAFE_getAllByType('RNCSafeAreaProvider'),
  );
  fireEvent(frame, 'insetsChange', {
    nativeEvent: {
      insets: { top: 47, right: 0, bottom: 34, left: 0 },
      frame: { x: 0, y: 0, width: 390, height: 844 },
    },
  });
  const { stop } = require('../src/shared/redux/appStore');
  kill = () => {
    screen.unmount();
    stop();
    require('../src/network/queryClient').queryClient.clear();
  };
  return {
    screen,
    waitFor,
    type: async (id: string, text: string) =>
      fireEvent.changeText(await screen.findByTestId(id), text),
    press: async (id: string) => fireEvent.press(await screen.findByTestId(id)),
  };
}

test('a new user signs in, sees the programme, and a star sets its reminder', async () => {
  // The iOS keychain outlives an uninstall.
  phone.keychain = { username: 'former-user', password: 'token' };
  const { screen, type, press, waitFor } = await launch();
  const [{ url, email, congressId, ids, accessToken }] = await started;
  await type('server-input', url);
  expect(phone.keychain).toBeNull();
  await type('email-input', email);
  await press('continue');
  await screen.findByTestId('code-input');
  server.send('code');
  await type('code-input', (await once(server, 'message'))[0]);
  await press('continue');
  await press('congress-row');
  await screen.findByText('Sepsis');
  await press('star');

  await waitFor(() => expect(phone.alarms.size).toBe(1));
  const [{ notification, trigger }] = phone.alarms.values();
  expect(notification.title).toBe('Sepsis');
  expect(trigger.timestamp).toBe(Date.parse('2099-04-06T07:45:00Z'));
  await waitFor(async () => {
    const reply = await fetch(`${url}/congresses/${congressId}/stars`, {
      headers: { authorization: `Bearer ${accessToken}` },
    });
    expect((await reply.json()).stars).toMatchObject([{ id: ids.Sepsis }]);
  });
  await screen.findByText(/Last synced/);
  expect(strangers).toEqual([]);
});

test('with the server gone, a tap on the reminder starts the app at its session', async () => {
  server.kill();
  await once(server, 'exit');
  phone.tapped = [...phone.alarms.values()][0];
  const { screen } = await launch();
  await screen.findByText('Fluids come first.');
  screen.getByRole('checkbox', { checked: true });
  expect(phone.alarms.size).toBe(1);
});
