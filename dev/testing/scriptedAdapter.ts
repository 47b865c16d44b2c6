import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';

interface ScriptedResponse {
  status: number;
  data?: unknown;
  headers?: Record<string, string>;
}

/** Answers each request with the result of `getResponse`, or with no connection for undefined. */
export function createScriptedAdapter(
  getResponse: (config: InternalAxiosRequestConfig) => ScriptedResponse | undefined,
): AxiosAdapter {
  return async (config) => {
    const scripted = getResponse(config);
    const response = scripted && { data: '', headers: {}, statusText: '', config, ...scripted };
    if (response && response.status < 300) return response;
    throw new AxiosError(`${config.url} failed`, undefined, config, undefined, response);
  };
}
