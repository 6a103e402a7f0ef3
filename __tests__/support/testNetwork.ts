import type { Network } from '@/models/dependencies';

type SendRequest = () => Promise<Response>;

function createHtmlResponse(status: number, title: string) {
  return new Response(`<h1>${title}</h1>`, { status, headers: { 'Content-Type': 'text/html' } });
}

const FAULTS = {
  /** The server handles the request, but its response never arrives. */
  lost_response: async (sendRequest: SendRequest) => {
    await sendRequest();
    throw new Error('fetch failed: the connection was reset');
  },
  server_error: async () => createHtmlResponse(503, 'Service Unavailable'),
  captive_portal: async () => createHtmlResponse(200, 'Sign in to Motel Wi-Fi'),
};

interface Interceptor {
  /** The start of "METHOD /path?query". */
  requestPrefix: string;
  remainingCount: number;
  handleRequest: (sendRequest: SendRequest) => Promise<Response>;
}

export function formatRequest({ method, url }: Request) {
  const { pathname, search } = new URL(url);
  return `${method} ${pathname}${decodeURIComponent(search)}`;
}

const sentRequests: Promise<Response>[] = [];

function sendTrackedRequest(request: Request, init?: RequestInit) {
  const response = fetch(request, init);
  sentRequests.push(response);
  return response;
}

/** Resolves once every request that a test device has sent to the server has settled. */
export async function waitForSentRequests() {
  await Promise.allSettled(sentRequests.splice(0));
}

/** Real HTTP, with faults and delays for the requests that a test names. */
export function createTestNetwork() {
  const interceptors: Interceptor[] = [];

  const network: Network = {
    fetch: (request, init) => {
      const interceptor = interceptors.find(
        ({ requestPrefix, remainingCount }) =>
          remainingCount > 0 && formatRequest(request).startsWith(requestPrefix),
      );
      if (!interceptor) return sendTrackedRequest(request, init);
      interceptor.remainingCount -= 1;
      return interceptor.handleRequest(() => sendTrackedRequest(request, init));
    },
    subscribeToConnectivity: (listener) => {
      listener(true);
      return () => {};
    },
  };

  /** Fails the next `count` matching requests. Returns the function that ends the fault. */
  function failRequests(requestPrefix: string, fault: keyof typeof FAULTS, count = Infinity) {
    const interceptor = { requestPrefix, remainingCount: count, handleRequest: FAULTS[fault] };
    interceptors.push(interceptor);
    return () => {
      interceptor.remainingCount = 0;
    };
  }

  /** Delays the response to the next matching request. Returns the function that releases it. */
  function delayNextResponse(requestPrefix: string) {
    let releaseResponse = () => {};
    const release = new Promise<void>((resolve) => (releaseResponse = resolve));
    interceptors.push({
      requestPrefix,
      remainingCount: 1,
      handleRequest: (sendRequest) => sendRequest().finally(() => release),
    });
    return releaseResponse;
  }

  return { network, failRequests, delayNextResponse };
}
