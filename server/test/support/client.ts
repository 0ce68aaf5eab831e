import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { WebSocket } from 'ws';
import { routes, type Api, type RouteName } from '@congress/core/contract/api';
import { serverEvent, type ServerEvent } from '@congress/core/contract/events';
import {
  fillPath,
  SOCKET_PATH,
  SOCKET_PROTOCOL,
} from '@congress/core/contract/paths';
import type { RouteOutput } from '@congress/core/contract/route';

export interface Input {
  params?: Record<string, string>;
  query?: Record<string, any>;
  body?: unknown;
  upload?: Uint8Array | string;
}

/** Polls until `check` gives something truthy, and answers that. */
export async function eventually<Value>(
  check: () => Value | Promise<Value>,
  what = String(check),
  timeout = 20_000,
) {
  const deadline = Date.now() + timeout;
  for (;;) {
    const value = await check();
    if (value) {
      return value as NonNullable<Value>;
    }
    if (Date.now() > deadline) {
      throw new Error(`Timed out waiting for ${what}`);
    }
    await sleep(15);
  }
}

/** Calls the API over real HTTP and a real socket. */
export function apiClient(url: string, accessToken?: string) {
  function send(name: RouteName, { params, query, body, upload }: Input = {}) {
    const { method, path } = routes[name];
    const type =
      upload !== undefined
        ? 'application/octet-stream'
        : body !== undefined && 'application/json';
    return fetch(
      `${url}${fillPath(path, params)}${query ? `?${new URLSearchParams(query)}` : ''}`,
      {
        method,
        headers: {
          ...(accessToken && { authorization: `Bearer ${accessToken}` }),
          ...(type && { 'content-type': type }),
        },
        body: upload ?? JSON.stringify(body),
      },
    );
  }

  return {
    send,
    /** Answers the reply's body, or throws an error with the refusal's `status`, `code` and `details`. */
    async call<Name extends RouteName>(
      name: Name,
      input?: Input,
    ): Promise<RouteOutput<Api[Name]>> {
      const response = await send(name, input);
      const body: any =
        response.status === 204 ? undefined : await response.json();
      if (!response.ok) {
        throw Object.assign(new Error(body.message), body, {
          status: response.status,
        });
      }
      return body;
    },
    async connect() {
      const socket = new WebSocket(url.replace('http', 'ws') + SOCKET_PATH, [
        SOCKET_PROTOCOL,
        ...(accessToken ? [accessToken] : []),
      ]);
      const received: ServerEvent[] = [];
      socket.on('message', frame =>
        received.push(serverEvent.parse(JSON.parse(String(frame)))),
      );
      const closed = new Promise<number>(resolve =>
        socket.once('close', resolve),
      );
      await Promise.race([once(socket, 'message'), closed]);
      return {
        socket,
        received,
        closed,
        send: (event: unknown) => socket.send(JSON.stringify(event)),
        /** Takes the oldest event of a type out of `received`, waiting for one if need be. */
        async next<Type extends ServerEvent['type']>(type: Type) {
          const event = await eventually(
            () => received.find(each => each.type === type),
            type,
          );
          received.splice(received.indexOf(event), 1);
          return event as Extract<ServerEvent, { type: Type }>;
        },
      };
    },
  };
}
