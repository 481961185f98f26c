import { randomBytes } from 'node:crypto';
import type { Session } from '@woolgather/domain/users/records';

export const TEST_PASSWORD = 'purl-two-together';

/** Calls the API over HTTP. A refusal is returned, not thrown. */
export class ApiClient {
  baseUrl: string;
  accessToken: string;

  constructor(baseUrl: string, accessToken = '') {
    this.baseUrl = baseUrl;
    this.accessToken = accessToken;
  }

  async sendRequest(method: string, path: string, body?: unknown) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(new URL(path, this.baseUrl), {
      method,
      headers: {
        ...(this.accessToken && {
          authorization: `Bearer ${this.accessToken}`,
        }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    const text = await response.text();
    const hasJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: hasJson ? JSON.parse(text) : text,
    };
  }

  get(path: string) {
    return this.sendRequest('GET', path);
  }

  post(path: string, body?: unknown) {
    return this.sendRequest('POST', path, body);
  }

  put(path: string, body?: unknown) {
    return this.sendRequest('PUT', path, body);
  }

  patch(path: string, body?: unknown) {
    return this.sendRequest('PATCH', path, body);
  }

  delete(path: string, body?: unknown) {
    return this.sendRequest('DELETE', path, body);
  }

  uploadFile(
    path: string,
    bytes: Uint8Array | string,
    fileName: string,
    type = '',
  ) {
    const form = new FormData();
    form.set('file', new Blob([bytes], { type }), fileName);
    return this.post(path, form);
  }
}

/** Returns the body of a setup request, or throws if it was refused. */
export async function getBody(request: ReturnType<ApiClient['sendRequest']>) {
  const { status, body } = await request;
  if (status >= 400) {
    throw new Error(
      `Setup request failed with status ${status}: ${JSON.stringify(body)}`,
    );
  }
  return body;
}

export class TestUser extends ApiClient {
  id = '';
  username = '';
  password = TEST_PASSWORD;
  refreshToken = '';

  async startSession(path = '/auth/login') {
    this.setSession(
      await getBody(
        this.post(path, { username: this.username, password: this.password }),
      ),
    );
  }

  setSession(session: Session) {
    this.id = session.user.id;
    this.username = session.user.username;
    this.accessToken = session.accessToken;
    this.refreshToken = session.refreshToken;
  }
}

/** Reads the newest code sent to an address or a push token. */
export async function readCode(baseUrl: string, to: string): Promise<string> {
  const outbox = await getBody(
    new ApiClient(baseUrl).get(`/dev/outbox?to=${encodeURIComponent(to)}`),
  );
  return outbox.items[0].body.match(/\d{6}/)[0];
}

export function generateUsername() {
  return `maker_${randomBytes(4).readUInt32BE()}`;
}

/** Registers a user on a development server through the public routes. */
export async function registerUser(
  baseUrl: string,
  { username = generateUsername(), verified = true } = {},
) {
  const user = new TestUser(baseUrl);
  user.username = username;
  await user.startSession('/auth/register');
  if (verified) {
    const email = `${username}@example.com`;
    await getBody(user.post('/auth/code', { email }));
    await getBody(
      user.post('/auth/verify', { code: await readCode(baseUrl, email) }),
    );
  }
  return user;
}
