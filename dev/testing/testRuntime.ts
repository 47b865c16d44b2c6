import { AxiosError, type AxiosAdapter } from 'axios';

import type { Content } from '../../src/domain/types';
import type { AppServices } from '../../src/services/appServices';
import { disconnectedBilling } from '../../src/services/billing';
import { type AppRuntime, loadAppRuntime } from '../../src/stores/appRuntime';
import { MemoryStorage } from './MemoryStorage';

export interface TestRuntimeOptions {
  storage?: MemoryStorage;
  services?: Partial<AppServices>;
  /** Downloaded before the runtime is returned. */
  content?: Content;
}

export function createTestServices(): AppServices {
  let storedToken: string | null = null;
  return {
    apiBaseUrl: 'http://127.0.0.1',
    billing: disconnectedBilling,
    crashReporter: { start: () => {}, reportError: () => {}, leaveBreadcrumb: () => {} },
    tokenStore: {
      getToken: async () => storedToken,
      setToken: async (token) => void (storedToken = token),
      clearToken: async () => void (storedToken = null),
    },
  };
}

export const offlineAdapter: AxiosAdapter = (config) =>
  Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));

/** Answers every request with status 200 and `data`. */
export function createResponseAdapter(data: unknown): AxiosAdapter {
  return async (config) => ({ data, status: 200, statusText: 'OK', headers: {}, config });
}

/** Loads the app's real stores. It is offline until the test sets `http.defaults.adapter`. */
export async function loadTestRuntime({
  storage = new MemoryStorage(),
  services,
  content,
}: TestRuntimeOptions = {}): Promise<AppRuntime> {
  const runtime = await loadAppRuntime({ ...createTestServices(), ...services }, storage);
  // A garbage-collection timer would keep Jest's process alive.
  const defaults = runtime.queryClient.getDefaultOptions();
  runtime.queryClient.setDefaultOptions({
    queries: { ...defaults.queries, gcTime: Infinity },
    mutations: { ...defaults.mutations, gcTime: Infinity },
  });
  if (content) {
    runtime.http.defaults.adapter = createResponseAdapter(content);
    await runtime.content.download();
  }
  runtime.http.defaults.adapter = offlineAdapter;
  return runtime;
}
