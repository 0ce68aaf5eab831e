import { SERVER_TIME_HEADER } from '@congress/core/contract/paths';
import type { Files } from '../../src/shared/services/files/types';

export function memoryFiles(send: typeof fetch = fetch) {
  const stored = new Map<string, Buffer>();
  const service: Files = {
    list: async () =>
      Object.fromEntries(
        [...stored].map(([name, body]) => [name, body.length]),
      ),
    size: async name => stored.get(name)?.length ?? null,
    async download(name, { url, headers }) {
      const reply = await send(url, { headers });
      const body = Buffer.from(await reply.arrayBuffer());
      if (!reply.headers.has(SERVER_TIME_HEADER)) {
        throw new Error("The reply isn't the server's.");
      }
      if (reply.status === 200) {
        stored.set(name, body);
      }
      return reply.status;
    },
    uri: async name => `memory:${name}`,
    base64: async (name, range) =>
      stored.get(name)!.toString('base64', ...(range ?? [])),
    async remove(name) {
      stored.delete(name);
    },
  };
  return { ...service, stored };
}
