import { convertToFailure } from '../../../src/services/errors';

/** Returns an `XMLHttpRequest` class that `server`, a `MemoryServer`, answers. Only `origin` is reachable. */
export function createMemoryXhr(server, origin) {
  return class MemoryXhr {
    onloadend = null;
    headers = {};

    open(method, url) {
      this.method = method;
      this.url = new URL(url);
    }

    setRequestHeader(name, value) {
      this.headers[name] = value;
    }

    abort() {}

    async send(body) {
      if (this.url.origin !== origin) {
        return this.onerror();
      }
      const request = {
        method: this.method,
        url: this.url.pathname,
        params: Object.fromEntries(this.url.searchParams),
        body: JSON.parse(body),
      };
      const accessToken = this.headers.Authorization?.replace('Bearer ', '');
      try {
        this.responseText = JSON.stringify(
          await server.handleRequest(request, accessToken),
        );
        this.status = 200;
      } catch (error) {
        const failure = convertToFailure(error);
        this.responseText = JSON.stringify(failure);
        this.status = failure.status;
      }
      this.onloadend();
    }
  };
}
