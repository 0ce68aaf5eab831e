import type { AxiosRequestConfig } from 'axios';
import type { Api, RouteName } from '@congress/core/contract/api';
import { fillPath } from '@congress/core/contract/paths';
import type { RouteInput, RouteOutput } from '@congress/core/contract/route';
import { MINUTE } from '@congress/core/time/zone';
import { Refused, Unreachable } from './errors';
import type { Session } from './session';
import { parseReply, type Transport } from './transport';

type Input<Name extends RouteName> = RouteInput<Api[Name]>;
type Output<Name extends RouteName> = Promise<RouteOutput<Api[Name]>>;
type Arguments<Name extends RouteName> = keyof Input<Name> extends never
  ? [input?: Input<Name>]
  : [input: Input<Name>];

interface AnyInput {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
}

/** A browser's file, or the local address of one on a phone. */
export type UploadSource = Blob | { uri: string };

export type ApiClient = ReturnType<typeof createApiClient>;

let routes: Api | undefined;

// Loaded on first use, which keeps zod off the start-up path.
async function routeNamed(name: RouteName) {
  try {
    routes ??= (await import('@congress/core/contract/api')).routes;
  } catch {
    throw new Unreachable();
  }
  return routes[name];
}

export function createApiClient(
  transport: Transport,
  session: Session,
  serverUrl: () => string,
) {
  async function send(
    name: RouteName,
    input: unknown,
    config?: AxiosRequestConfig,
  ) {
    const caller = session.userId();
    const { params, query, body } = (input ?? {}) as AnyInput;
    const { method, path, access } = await routeNamed(name);
    const type = config?.data ? 'application/octet-stream' : 'application/json';
    const data: unknown = config?.data ?? JSON.stringify(body);
    const attempt = (token?: string) =>
      transport({
        ...config,
        method,
        url: fillPath(path, params),
        params: query,
        data,
        headers: {
          'Content-Type': data === undefined ? false : type,
          ...(token && { Authorization: `Bearer ${token}` }),
        },
      });
    if (access === 'public') {
      return attempt();
    }

    // One user's request or reply must never count as the next user's.
    function ifSameUser<Value>(value: Value) {
      if (session.userId() !== caller) {
        throw new Unreachable('The user changed.');
      }
      return value;
    }
    const token = ifSameUser(await session.accessToken());
    return ifSameUser(
      await attempt(token).catch(async (error: unknown) => {
        if (error instanceof Refused && error.code === 'unauthorized') {
          return attempt(ifSameUser(await session.accessToken(token)));
        }
        throw error;
      }),
    );
  }

  return {
    call: <Name extends RouteName>(name: Name, ...[input]: Arguments<Name>) =>
      send(name, input).then(parseReply) as Output<Name>,

    /** A download's text, with more time than a call gets. */
    text: <Name extends RouteName>(name: Name, input: Input<Name>) =>
      send(name, input, { timeout: MINUTE }),

    upload: <Name extends RouteName>(
      name: Name,
      input: Input<Name>,
      file: UploadSource,
      onProgress?: (share: number) => void,
    ) =>
      send(name, input, {
        data: file,
        timeout: 10 * MINUTE,
        onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
      }).then(parseReply) as Output<Name>,

    /** What a service needs to download a file itself. After a 401, pass the last answer as `rejected`. */
    async downloadRequest<Name extends RouteName>(
      name: Name,
      input: Input<Name>,
      rejected?: { token: string },
    ) {
      const { params, query = {} } = input as AnyInput;
      const search = Object.entries(query)
        .filter(([, value]) => value !== undefined)
        .map(([key, value]) => `${key}=${encodeURIComponent(String(value))}`)
        .join('&');
      const path = fillPath((await routeNamed(name)).path, params);
      const token = await session.accessToken(rejected?.token);
      return {
        url: serverUrl() + path + (search && `?${search}`),
        headers: { Authorization: `Bearer ${token}` },
        token,
      };
    },
  };
}
