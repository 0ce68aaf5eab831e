import { act, renderHook, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { signIn } from '../src/shared/redux/account';
import { congressFile } from '../src/shared/redux/alerts/files';
import { createAppStore } from '../src/shared/redux/store';
import { reachabilityChanged } from '../src/shared/redux/sync/slice';
import { NoSpace } from '../src/shared/services/files/types';
import { lock } from '../src/shared/services/lock';
import { tabs } from '../src/shared/services/tabs';
import { useFile } from '../src/shared/utils/useFile';
import { memoryFiles } from './support/memoryFiles';
import { memoryNotifications } from './support/memoryNotifications';
import { memorySecureStore, memoryStorage } from './support/memoryStorage';
import { createSocialDevice } from './support/socialDevice';

const reply = (status: number) =>
  new Response('bytes', { status, headers: { 'x-server-time': '1' } });

/** The real store, signed in and offline, with `send` as the network for files. */
async function showFile(send: jest.Mock) {
  const files = memoryFiles(send);
  const { store, ready } = createAppStore({
    ...createSocialDevice(Date.now),
    files,
    lock,
    tabs,
    notifications: memoryNotifications(),
    storage: memoryStorage(),
    secureStore: memorySecureStore(),
    openSocket: jest.fn(),
    httpAdapter: () => Promise.reject(new Error('No network.')),
    now: () => 0,
    locale: 'en',
    defaultServerUrl: 'https://congress.example.org',
  });
  await ready;
  const claims = btoa(JSON.stringify({ sub: 'ada', exp: 900 }));
  await store.dispatch(
    signIn({ accessToken: `.${claims}.`, refreshToken: '' }),
  );
  const { result, rerender } = renderHook(
    (id: string) => useFile(congressFile('congress', id)),
    {
      initialProps: 'slides',
      wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
    },
  );
  const becomes = (status: string) =>
    waitFor(() => expect(result.current.status).toBe(status), {
      timeout: 20_000,
    });
  return { store, files, result, rerender, becomes };
}

jest.setTimeout(60_000);

test("a file is fetched once, never shows as another's, and is fetched again once freed", async () => {
  const send = jest.fn(async () => reply(200));
  const { files, result, rerender, becomes } = await showFile(send);
  await becomes('ready');
  rerender('poster');
  expect(result.current).toMatchObject({ status: 'loading', uri: null });
  await becomes('ready');
  rerender('slides');
  await becomes('ready');
  expect(result.current.uri).toBe('memory:slides');
  expect(send).toHaveBeenCalledTimes(2);
  files.stored.clear();
  rerender('poster');
  await becomes('ready');
  expect(files.stored.has('poster')).toBe(true);
});

test('a file that waited for the network comes by itself', async () => {
  const send = jest.fn().mockRejectedValueOnce(new Error('No network.'));
  const { store, becomes } = await showFile(send);
  await becomes('offline');
  send.mockResolvedValue(reply(200));
  act(() => void store.dispatch(reachabilityChanged(true)));
  await becomes('ready');
});

test('a refusal and a full disk are told apart, and can be tried again', async () => {
  const send = jest
    .fn()
    .mockResolvedValueOnce(reply(404))
    .mockRejectedValueOnce(new NoSpace())
    .mockResolvedValueOnce(reply(200));
  const { result, becomes } = await showFile(send);
  await becomes('failed');
  for (const status of ['noSpace', 'ready']) {
    act(result.current.retry);
    await becomes(status);
  }
});
