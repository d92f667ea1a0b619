import type { Schemas } from '../src/api/types';
import type { Network } from '../src/device/network';

/** The server's time in every fake response: Saturday, January 23, 11:00 in Japan. */
export const SERVER_TIME = '2027-01-23T02:00:00.000Z';

export interface RecordedRequest {
  /** The method and the path, such as `GET /fairs`. */
  route: string;
  query: Record<string, string>;
  headers: Headers;
  body: unknown;
}

/** Maps `GET /fairs` to a body, to a `Response`, or to a function that returns one or throws. */
export type FakeRoutes = Record<string, object | null | ((request: RecordedRequest) => unknown)>;

function createResponse(body: unknown, status: number): Response {
  return new Response(status === 204 ? null : JSON.stringify(body), {
    status,
    headers: { 'X-Server-Time': SERVER_TIME },
  });
}

export function createErrorResponse(status: number, code: Schemas['ErrorCode']): Response {
  return createResponse({ code, message: code, requestId: 'request-id' }, status);
}

/** A network that answers from `routes`, with 404 for any other route. Its sockets never open. */
export function createFakeNetwork(routes: FakeRoutes) {
  const requests: RecordedRequest[] = [];
  const network: Network = {
    async fetch(request) {
      const url = new URL(request.url);
      const text = await request.text();
      const recordedRequest = {
        route: `${request.method} ${url.pathname}`,
        query: Object.fromEntries(url.searchParams),
        headers: request.headers,
        body: text ? JSON.parse(text) : undefined,
      };
      requests.push(recordedRequest);

      const handler = routes[recordedRequest.route];
      if (handler === undefined) return createErrorResponse(404, 'not_found');
      const result = typeof handler === 'function' ? await handler(recordedRequest) : handler;
      if (result instanceof Response) return result.clone();
      return createResponse(result, result === null ? 204 : 200);
    },
    openSocket: () =>
      Object.assign(new EventTarget(), {
        readyState: 0,
        close() {},
        send() {},
      }) as unknown as WebSocket,
    subscribe: () => () => {},
  };

  return {
    ...network,
    routes,
    getRequests: (route: string) => requests.filter((request) => request.route === route),
  };
}

/** A route handler that rejects as `fetch` does when the server is unreachable. */
export function failRequest(): never {
  throw new TypeError('Network request failed');
}
