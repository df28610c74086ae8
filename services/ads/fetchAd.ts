import * as v from '@badrap/valita';

const DEFAULT_TIMEOUT_MS = 5000;
export const MAX_RESPONSE_BYTES = 16_000;
const MAX_ALT_TEXT_LENGTH = 200;

export interface Ad {
  imageUrl: string;
  targetUrl: string;
  altText: string;
}

export type AdFailureReason =
  'missingUrl' | 'timeout' | 'network' | 'errorStatus' | 'tooLarge' | 'invalidResponse';

export type AdResult = { status: 'loaded'; ad: Ad } | { status: 'failed'; reason: AdFailureReason };

// The result is the URL as it was parsed, so the app opens exactly what was validated.
const httpsUrlSchema = v
  .string()
  .map((url) => new URL(url).href)
  .assert((url) => url.startsWith('https://'));

const adSchema = v.object({
  imageUrl: httpsUrlSchema,
  targetUrl: httpsUrlSchema,
  altText: v
    .string()
    .map((text) => text.trim())
    .assert((text) => text !== '' && text.length <= MAX_ALT_TEXT_LENGTH),
});

function parseResponse(responseText: string): AdResult {
  try {
    return { status: 'loaded', ad: adSchema.parse(JSON.parse(responseText), { mode: 'strip' }) };
  } catch {
    return { status: 'failed', reason: 'invalidResponse' };
  }
}

/** Counts the bytes as they arrive, because `Content-Length` can be absent or describe compressed data. */
async function readAd({ body }: Response): Promise<AdResult> {
  if (body === null) return { status: 'failed', reason: 'invalidResponse' };
  const reader = body.getReader();
  const decoder = new TextDecoder();
  let responseText = '';
  let byteCount = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    byteCount += chunk.value.byteLength;
    if (byteCount > MAX_RESPONSE_BYTES) return { status: 'failed', reason: 'tooLarge' };
    responseText += decoder.decode(chunk.value, { stream: true });
  }
  return parseResponse(responseText);
}

async function requestAd(adUrl: string, signal: AbortSignal): Promise<AdResult> {
  try {
    // Without `omit`, the platform stores the server's cookies and sends them with the next request.
    const response = await fetch(adUrl, {
      credentials: 'omit',
      headers: { Accept: 'application/json' },
      signal,
    });
    return response.ok ? await readAd(response) : { status: 'failed', reason: 'errorStatus' };
  } catch {
    return { status: 'failed', reason: 'network' };
  }
}

/** Loads one banner from `adUrl` within `timeoutMs`. Never rejects. docs/ads.md describes the response. */
export async function fetchAd(adUrl: string | undefined, timeoutMs = DEFAULT_TIMEOUT_MS): Promise<AdResult> {
  if (!adUrl) return { status: 'failed', reason: 'missingUrl' };

  const controller = new AbortController();
  return new Promise((resolve) => {
    // The timer resolves first, because the abort would read as a network failure.
    const timeoutId = setTimeout(() => {
      resolve({ status: 'failed', reason: 'timeout' });
      controller.abort();
    }, timeoutMs);
    void requestAd(adUrl, controller.signal).then((result) => {
      clearTimeout(timeoutId);
      resolve(result);
      // Stops the download of a body that was not read to its end.
      if (result.status === 'failed') controller.abort();
    });
  });
}
