import createClient, { type Client } from 'openapi-fetch';
import { RequestError } from './errors';
import type { paths } from './schema';
import type { Schemas } from './types';

export const REQUEST_TIMEOUT_MS = 15_000;

export type HttpClient = Client<paths>;

interface HttpClientOptions {
  apiUrl: string;
  fetch(request: Request, init: RequestInit): Promise<Response>;
  getToken(): string | null;
  onServerResponse(serverTime: string): void;
  onUnreachable(): void;
  onUnauthenticated(): void;
}

/** Expo's fetch on Android resolves `text()` with the received part of an interrupted body. */
async function readCompleteBody(response: Response): Promise<string> {
  const body = await response.text();
  // Every other response of the API is a JSON object, so an incomplete body throws here.
  if (response.status !== 204) JSON.parse(body);
  return body;
}

/** Downloads the whole response within the timeout, so that a stalled body also times out. */
async function fetchWithTimeout(options: HttpClientOptions, request: Request) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await options.fetch(request, { signal: controller.signal });
    return { response, body: await readCompleteBody(response) };
  } catch {
    if (controller.signal.aborted) {
      throw new RequestError('timeout', `No response within ${REQUEST_TIMEOUT_MS} ms`);
    }
    options.onUnreachable();
    throw new RequestError('unreachable', 'The server is unreachable');
  } finally {
    clearTimeout(timer);
  }
}

async function sendRequest(options: HttpClientOptions, request: Request): Promise<Response> {
  const token = options.getToken();
  if (token) request.headers.set('Authorization', `Bearer ${token}`);

  const { response, body } = await fetchWithTimeout(options, request);
  const { status, headers } = response;
  // A proxy or a Wi-Fi login page can answer in place of the API, without the API's header.
  const serverTime = headers.get('X-Server-Time');
  if (!serverTime) {
    options.onUnreachable();
    throw new RequestError('unreachable', `Response with status ${status} is not from the API`);
  }
  options.onServerResponse(serverTime);
  if (response.ok) return new Response(body === '' ? null : body, { status });

  const { code, message, fieldErrors }: Schemas['ErrorBody'] = JSON.parse(body);
  // A late 401 for an earlier session must not end the current one.
  if (code === 'unauthenticated' && token === options.getToken()) options.onUnauthenticated();
  throw new RequestError(code, message, fieldErrors);
}

/** Creates the one request path of the app. Every failure is thrown as a `RequestError`. */
export function createHttpClient(options: HttpClientOptions): HttpClient {
  return createClient<paths>({
    baseUrl: options.apiUrl,
    fetch: (request) => sendRequest(options, request),
  });
}

/** Narrows the result of a call whose success has a body. A failed call has already thrown. */
export function getResponseData<Data>({
  data,
  response,
}: {
  data?: Data;
  response: Response;
}): Data {
  if (data !== undefined) return data;
  throw new RequestError('internal_error', `Response with status ${response.status} has no body`);
}
