import axios, { type AxiosInstance } from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;

export type HttpClient = AxiosInstance;

export function createHttpClient(baseURL: string): HttpClient {
  return axios.create({ baseURL, timeout: REQUEST_TIMEOUT_MS });
}

/** True if the request got no response: no connection, a refused one or a timeout. */
export function isConnectionError(error: unknown): boolean {
  return axios.isAxiosError(error) && !error.response;
}
