import { once } from 'node:events';
import { createServer, type IncomingMessage, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { Readable } from 'node:stream';
import { runInThisContext } from 'node:vm';

import { fetchAd, MAX_RESPONSE_BYTES } from '../fetchAd';

const AD = {
  imageUrl: 'https://ads.example.com/notebooks.png',
  targetUrl: 'https://shop.example.com/notebooks',
  altText: 'Dotted notebooks',
};

// Expo's fetch needs native code, so requests use Node's. `URL` stays the implementation that Expo installs.
const nodeFetch: typeof fetch = runInThisContext('fetch');
const fetchSpy = jest.fn(nodeFetch);
let server: Server | undefined;

async function startServer(listener: RequestListener) {
  server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}/banner.json`;
}

function serveJson(responseBody: unknown) {
  return startServer((_, response) => response.end(JSON.stringify(responseBody)));
}

beforeEach(() => {
  fetchSpy.mockClear();
  globalThis.fetch = fetchSpy;
});

afterEach(() => {
  server?.closeAllConnections();
  server?.close();
  server = undefined;
});

it('loads an ad and ignores unknown fields', async () => {
  const adUrl = await serveJson({ ...AD, campaignId: 7 });

  expect(await fetchAd(adUrl)).toEqual({ status: 'loaded', ad: AD });
});

it('returns each link in its parsed form', async () => {
  const adUrl = await serveJson({ ...AD, targetUrl: ' HTTPS://Shop.Example.com/note books' });

  expect(await fetchAd(adUrl)).toMatchObject({ ad: { targetUrl: 'https://shop.example.com/note%20books' } });
});

it.each([undefined, ''])('makes no request for the address %p', async (adUrl) => {
  expect(await fetchAd(adUrl)).toEqual({ status: 'failed', reason: 'missingUrl' });
  expect(fetchSpy).not.toHaveBeenCalled();
});

it('times out and aborts the request when the server is slow', async () => {
  const adUrl = await startServer(() => {});

  expect(await fetchAd(adUrl, 50)).toEqual({ status: 'failed', reason: 'timeout' });
  expect(fetchSpy.mock.calls[0]?.[1]?.signal?.aborted).toBe(true);
});

it('times out when the body never ends', async () => {
  const adUrl = await startServer((_, response) => response.write('{'));

  expect(await fetchAd(adUrl, 50)).toEqual({ status: 'failed', reason: 'timeout' });
});

it.each([
  [MAX_RESPONSE_BYTES, { status: 'loaded', ad: AD }],
  [MAX_RESPONSE_BYTES + 1, { status: 'failed', reason: 'tooLarge' }],
])('applies the size limit to a body of %d bytes', async (byteCount, expectedResult) => {
  const adUrl = await startServer((_, response) => response.end(JSON.stringify(AD).padEnd(byteCount)));

  expect(await fetchAd(adUrl)).toEqual(expectedResult);
});

it.each([200, 500])('stops downloading a body of 100 MB with the status %d', async (statusCode) => {
  let sentMegabytes = 0;
  function* generateBody() {
    for (; sentMegabytes < 100; sentMegabytes += 1) yield Buffer.alloc(1_000_000, ' ');
  }
  let connectionClosed;
  const adUrl = await startServer((_, response) => {
    connectionClosed = once(response, 'close');
    Readable.from(generateBody(), { highWaterMark: 1 }).pipe(response.writeHead(statusCode));
  });

  await fetchAd(adUrl);
  await connectionClosed;

  // Socket buffers accept a few megabytes that the client never reads.
  expect(sentMegabytes).toBeLessThan(20);
});

it('decodes a character that is split between two chunks', async () => {
  const body = Buffer.from(JSON.stringify({ ...AD, altText: 'é' }));
  const adUrl = await startServer((_, response) => {
    response.write(body.subarray(0, -3));
    setTimeout(() => response.end(body.subarray(-3)), 20);
  });

  expect(await fetchAd(adUrl)).toMatchObject({ ad: { altText: 'é' } });
});

it('fails when the connection drops', async () => {
  const adUrl = await startServer((request) => request.socket.destroy());

  expect(await fetchAd(adUrl)).toEqual({ status: 'failed', reason: 'network' });
});

it.each([404, 500])('fails on the status %d', async (statusCode) => {
  const adUrl = await startServer((_, response) => response.writeHead(statusCode).end(JSON.stringify(AD)));

  expect(await fetchAd(adUrl)).toEqual({ status: 'failed', reason: 'errorStatus' });
});

it('fails on invalid JSON', async () => {
  const adUrl = await startServer((_, response) => response.end('<html>Sign in to the network</html>'));

  expect(await fetchAd(adUrl)).toEqual({ status: 'failed', reason: 'invalidResponse' });
});

it.each([
  ['an HTTP image', { ...AD, imageUrl: 'http://ads.example.com/notebooks.png' }],
  ['an HTTP target', { ...AD, targetUrl: 'http://shop.example.com' }],
  ['a target with another scheme', { ...AD, targetUrl: 'ahem://settings' }],
  ['a relative image', { ...AD, imageUrl: '/notebooks.png' }],
  ['a target without a host', { ...AD, targetUrl: 'https://' }],
  ['blank altText', { ...AD, altText: '  ' }],
  ['altText of 201 characters', { ...AD, altText: 'a'.repeat(201) }],
  ['an empty object', {}],
  ['null', null],
])('fails on a response with %s', async (_, responseBody) => {
  const adUrl = await serveJson(responseBody);

  expect(await fetchAd(adUrl)).toEqual({ status: 'failed', reason: 'invalidResponse' });
});

it('sends a GET to the address with only standard headers', async () => {
  const requests: IncomingMessage[] = [];
  const adUrl = await startServer((request, response) => {
    requests.push(request);
    response.end(JSON.stringify(AD));
  });

  await fetchAd(adUrl);

  expect(requests.map(({ method, url }) => `${method} ${url}`)).toEqual(['GET /banner.json']);
  expect(Object.keys(requests[0]!.headers).sort()).toEqual([
    'accept',
    'accept-encoding',
    'accept-language',
    'connection',
    'host',
    'sec-fetch-mode',
    'user-agent',
  ]);
});

// Node's fetch has no cookie store, so the server cannot observe this.
it("disables the platform's cookie store", async () => {
  await fetchAd(await serveJson(AD));

  expect(fetchSpy.mock.calls[0]?.[1]?.credentials).toBe('omit');
});
