import type { ApiRequest } from './api';

export function serializeParams(
  params: ApiRequest['params'] = {},
): Record<string, string> {
  return Object.fromEntries(
    Object.entries(params)
      .map(([name, value]) => [name, String(value ?? '')])
      .filter(([, value]) => value !== ''),
  );
}
