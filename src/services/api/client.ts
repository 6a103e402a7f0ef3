import createClient, { type Client } from 'openapi-fetch';

import type { Page, Problem } from '@/models/api';
import type { paths } from '@/models/apiSchema';
import type { Network } from '@/models/dependencies';
import { applyTimeout } from '@/utils/timeout';

import { ApiError, NetworkError } from './errors';

const REQUEST_TIMEOUT_MS = 12_000;

interface Reply<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

type ApiCall<Data> = (client: Client<paths>) => Promise<Reply<Data>>;

interface RequestOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
}

export interface ApiClient {
  /** Resolves with the response body. Rejects with `ApiError` or `NetworkError`. */
  send: <Data>(call: ApiCall<Data>, options?: RequestOptions) => Promise<Data>;
}

interface ApiClientOptions {
  baseUrl: string;
  fetch: Network['fetch'];
  getToken: () => string | null;
  onTokenRejected: (token: string) => void;
  onReachabilityChange: (isReachable: boolean) => void;
}

/** False for a reply from a captive portal or a proxy, and for a truncated body. */
function isApiReply({ data, error, response: { ok, status, headers } }: Reply<unknown>): boolean {
  if (status === 204) return true;
  const expectedType = ok ? 'application/json' : 'application/problem+json';
  // When the connection drops after the headers, Android's fetch resolves with what has arrived.
  const isBodyParsed = typeof (data ?? error) === 'object';
  return isBodyParsed && (headers.get('Content-Type') ?? '').startsWith(expectedType);
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { baseUrl, fetch, getToken, onTokenRejected, onReachabilityChange } = options;

  async function getReply<Data>(
    call: ApiCall<Data>,
    token: string | null,
    { signal: callerSignal, timeoutMs = REQUEST_TIMEOUT_MS }: RequestOptions,
  ): Promise<Reply<Data>> {
    const failure = new AbortController();
    const signal = callerSignal ? AbortSignal.any([callerSignal, failure.signal]) : failure.signal;
    const client = createClient<paths>({
      baseUrl,
      headers: token === null ? {} : { Authorization: `Bearer ${token}` },
      fetch: (request) => fetch(request, { signal }),
    });
    try {
      // On Android an abort alone can leave the read of the body pending forever.
      const reply = await applyTimeout(call(client), timeoutMs);
      if (!isApiReply(reply)) {
        throw new Error(`Status ${reply.response.status} has an unexpected Content-Type or body`);
      }
      onReachabilityChange(true);
      return reply;
    } catch (cause) {
      failure.abort();
      if (!callerSignal?.aborted) onReachabilityChange(false);
      throw new NetworkError(`No API response from ${baseUrl}`, { cause });
    }
  }

  async function send<Data>(call: ApiCall<Data>, request: RequestOptions = {}): Promise<Data> {
    const token = getToken();
    const { data, error, response } = await getReply(call, token, request);
    if (response.ok) return data as Data;
    if (response.status === 401 && token !== null) onTokenRejected(token);
    throw new ApiError(error as Problem);
  }

  return { send };
}

export async function getAllPages<Item>(
  getPage: (cursor?: string) => Promise<Page<Item>>,
): Promise<Item[]> {
  let page = await getPage();
  const items = [...page.items];
  while (page.nextCursor !== null) {
    page = await getPage(page.nextCursor);
    items.push(...page.items);
  }
  return items;
}
