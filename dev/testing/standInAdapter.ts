import axios, { type AxiosAdapter, AxiosError, AxiosHeaders } from 'axios';

import type { StandInRequest, StandInResponse } from '../standin/protocol';
import type { StandInApi } from '../standin/StandInApi';

/** Sits between a device and the API: `forward` reaches the API, and null is a lost connection. */
export type Network = (
  request: StandInRequest,
  forward: () => StandInResponse,
) => StandInResponse | null | Promise<StandInResponse | null>;

export const onlineNetwork: Network = (_request, forward) => forward();
export const offlineNetwork: Network = () => null;

/** Applies `network` to the requests for `pathname` only. */
export function interceptPath(pathname: string, network: Network): Network {
  return (request, forward) =>
    request.url.pathname === pathname ? network(request, forward) : forward();
}

/** The API handles the request, and its response never arrives. */
export const lostResponseNetwork: Network = (_request, forward) => {
  forward();
  return null;
};

/** Sends axios's requests to `api` without a socket. */
export function createStandInAdapter(api: StandInApi, network = onlineNetwork): AxiosAdapter {
  return async (config) => {
    const request: StandInRequest = {
      method: config.method ?? 'get',
      url: new URL(axios.getUri(config)),
      authorization: config.headers.Authorization?.toString(),
      body: config.data as string | undefined,
    };
    const result = await network(request, () => api.handleRequest(request));
    if (!result) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const { status, body, headers } = result;
    const data = JSON.stringify(body);
    const response = { status, statusText: '', data, headers: new AxiosHeaders(headers), config };
    if (config.validateStatus?.(status)) return response;
    throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };
}
