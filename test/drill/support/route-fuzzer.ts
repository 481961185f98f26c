import { randomUUID } from 'node:crypto';
import { encodeCursor } from '../../../server/src/core/database/pagination.ts';
import {
  getBody,
  type ApiClient,
  type TestUser,
} from '../../support/api-client.ts';
import type { Deployment } from '../../support/deployment.ts';
import {
  generateMutations,
  listInvalidValues,
  random,
} from './invalid-values.ts';

const DEEPLY_NESTED_JSON = '['.repeat(50_000) + ']'.repeat(50_000);

const MALFORMED_BODIES = [
  ['application/json', '{"title":'],
  ['application/json', '{"__proto__":{"id":1}}'],
  ['application/json', DEEPLY_NESTED_JSON],
  ['application/json', Buffer.from([0x22, 0xff, 0xfe, 0x22])],
  ['text/plain', 'wool'],
  ['application/x-www-form-urlencoded', 'a=%'],
  ['multipart/form-data', 'wool'],
  [
    'multipart/form-data; boundary=x',
    '--x\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\nwo',
  ],
  [';', 'wool'],
];

const MALFORMED_HEADERS = [
  { authorization: '' },
  { authorization: 'Bearer a.b.c' },
  { authorization: 'Bearer eyJhbGciOiJub25lIn0.e30.' },
  { range: 'bytes=9-1,-0,x' },
  { range: `bytes=${'9'.repeat(30)}-` },
];

function encodeUrlValue(value: unknown) {
  return encodeURIComponent(
    typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value),
  );
}

/** Lifts every quota, so that a 429 does not hide what a route does with its input. */
export function resetRateLimits({ queryRows }: Deployment) {
  return queryRows(`
    delete from rate_limits;
    update publish_receipts set created_at = 'epoch';
    update comment_receipts set created_at = 'epoch';
    update kal_receipts set created_at = 'epoch';
    update milestone_receipts set created_at = 'epoch';
    update messages set created_at = 'epoch'`);
}

/** A route's own limit is in the server's memory, so only moving the clock lifts it. That can expire `user`'s token. */
export async function skipRateLimitWindow(user: TestUser, seconds: number) {
  await getBody(user.post('/dev/clock', { advanceSeconds: seconds }));
  const { refreshToken } = user;
  const { status, body } = await user.post('/auth/refresh', { refreshToken });
  // The route under test may have ended the session.
  if (status === 200) {
    user.setSession(body);
  }
}

export async function sendRouteRequest(
  user: ApiClient,
  { method, path },
  request,
) {
  const {
    pathValues,
    query,
    body,
    rawBody = JSON.stringify(body),
    headers,
    pathSuffix = '',
    querySuffix = '',
  } = request;
  const pathname = path.replace(/\{(\w+)\}/g, (_, name) =>
    encodeUrlValue(pathValues[name]),
  );
  const search = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeUrlValue(value)}`)
    .join('&');
  const response = await fetch(
    `${user.baseUrl}${pathname}${pathSuffix}?${search}${querySuffix}`,
    {
      method,
      headers: {
        authorization: `Bearer ${user.accessToken}`,
        'content-type': 'application/json',
        ...headers,
      },
      body: rawBody,
      redirect: 'manual',
    },
  );
  const isJson = response.headers.get('content-type')?.includes('json');
  return {
    status: response.status,
    headers: response.headers,
    body: await (isJson ? response.json() : response.text()),
  };
}

/** Decodes `cursor`, or else invents the position that most lists use. */
function getCursorPosition(cursor?: string) {
  return cursor
    ? JSON.parse(Buffer.from(cursor, 'base64url').toString())
    : { time: Date.now(), id: randomUUID() };
}

/** Yields variants of `valid` that are each wrong in one way. `nextCursor` is one that the route returned. */
export function* generateInvalidRequests(
  method: string,
  valid,
  nextCursor?: string,
) {
  for (const name of Object.keys(valid.pathValues)) {
    for (const value of listInvalidValues()) {
      yield { ...valid, pathValues: { ...valid.pathValues, [name]: value } };
    }
  }
  for (const name of Object.keys(valid.query)) {
    for (const value of listInvalidValues()) {
      // Each combination of filters can take another query plan.
      const otherEntries = Object.entries(valid.query).filter(() =>
        random.nextBoolean(0.3),
      );
      yield { ...valid, query: { ...valid.query, [name]: value } };
      yield {
        ...valid,
        query: { ...Object.fromEntries(otherEntries), [name]: value },
      };
    }
    yield { ...valid, querySuffix: `&${name}=1&${name}=%ff` };
  }
  if ('cursor' in valid.query) {
    for (const position of generateMutations(getCursorPosition(nextCursor))) {
      yield { ...valid, query: { cursor: encodeCursor(position ?? null) } };
    }
  }
  if (method !== 'GET') {
    for (const body of generateMutations(valid.body)) {
      yield { ...valid, body };
    }
    for (const name of Object.keys(valid.body ?? {})) {
      yield {
        ...valid,
        rawBody: JSON.stringify({ ...valid.body, [name]: 'NESTED' }).replace(
          '"NESTED"',
          DEEPLY_NESTED_JSON,
        ),
      };
    }
    for (const [contentType, rawBody] of MALFORMED_BODIES) {
      yield { ...valid, rawBody, headers: { 'content-type': contentType } };
    }
  }
  for (const headers of MALFORMED_HEADERS) {
    yield { ...valid, headers };
  }
  yield { ...valid, pathSuffix: '%ff' };
}
