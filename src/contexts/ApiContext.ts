import { createContext, use } from 'react';
import type { Api } from '../services/api';

export const ApiContext = createContext<Api | null>(null);

export function useApi(): Api {
  const api = use(ApiContext);
  if (!api) {
    throw new Error('useApi was called outside ApiContext');
  }
  return api;
}
