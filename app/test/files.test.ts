import { files } from '../src/shared/services/files';
import { NoSpace, STALL_AFTER } from '../src/shared/services/files/types';

const mockDisk = new Map([['/documents/files/old.partial', 3]]);
let mockReply:
  { status: number; headers: object; written: number } | 'silent' | 'cut';
let mockIsFull = false;

// Like blob-util, this saves whatever body comes, and has no timeout of its own.
jest.mock('react-native-blob-util', () => {
  const names = () => [...mockDisk.keys()].map(path => path.split('/').pop());
  return {
    fs: {
      dirs: { DocumentDir: '/documents' },
      exists: async path => path === '/documents/files' || mockDisk.has(path),
      ls: async () => names(),
      lstat: async folder =>
        names().map(filename => ({
          filename,
          size: `${mockDisk.get(`${folder}/${filename}`)}`,
        })),
      stat: async path => ({ size: mockDisk.get(path) }),
      appendFile: async () => mockIsFull && Promise.reject(new Error('ENOSPC')),
      unlink: async path => mockDisk.delete(path),
      mv: async (from, to) =>
        mockDisk.set(to, mockDisk.get(from)!).delete(from),
    },
    config: ({ path }) => ({
      fetch() {
        let cancel;
        const task = new Promise((resolve, reject) => {
          cancel = () => reject(new Error('canceled'));
          mockDisk.set(
            path,
            typeof mockReply === 'string' ? 1 : mockReply.written,
          );
          if (mockReply === 'cut') {
            reject(new Error('Download interrupted.'));
          } else if (mockReply !== 'silent') {
            resolve({ info: () => mockReply });
          }
        });
        return Object.assign(task, { cancel, progress() {} });
      },
    }),
  };
});

const headers = { 'X-Server-Time': '1', 'Content-Length': '10' };
const download = () => files.download('slides', { url: '/f', headers: {} });

test('a refusal is not kept as the file, nor is an earlier cut download', async () => {
  mockReply = { status: 401, headers, written: 10 };
  expect(await download()).toBe(401);
  expect(mockDisk.size).toBe(0);
});

test("a captive portal's page is not kept", async () => {
  mockReply = { status: 200, headers: {}, written: 10 };
  await expect(download()).rejects.toThrow("isn't the server's");
  expect(mockDisk.size).toBe(0);
});

test('a file that was written only in part means a full disk', async () => {
  mockReply = { status: 200, headers, written: 4 };
  await expect(download()).rejects.toBeInstanceOf(NoSpace);
  expect(mockDisk.size).toBe(0);
});

test("Android's interrupted download is a full disk only if the file can't grow", async () => {
  mockReply = 'cut';
  await expect(download()).rejects.toThrow('interrupted');
  mockIsFull = true;
  await expect(download()).rejects.toBeInstanceOf(NoSpace);
  mockIsFull = false;
  expect(mockDisk.size).toBe(0);
});

test('a stalled download is given up', async () => {
  jest.useFakeTimers();
  mockReply = 'silent';
  const outcome = download().catch(error => error.message);
  await jest.advanceTimersByTimeAsync(STALL_AFTER);
  jest.useRealTimers();
  expect(await outcome).toBe('canceled');
  expect(mockDisk.size).toBe(0);
});

test('a whole file is kept outside the cache folder', async () => {
  mockReply = { status: 200, headers, written: 10 };
  expect(await download()).toBe(200);
  expect(await files.list()).toEqual({ slides: 10 });
  expect(await files.size('slides')).toBe(10);
  expect(await files.size('poster')).toBeNull();
  expect(await files.uri('slides')).toBe('file:///documents/files/slides');
});
