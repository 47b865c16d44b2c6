import type { AppRuntime } from '../../src/stores/appRuntime';
import { createContent } from './contentFixtures';
import { renderApp } from './renderApp';
import { createStandInAdapter, type Network, onlineNetwork } from './standInAdapter';
import { createStandIn } from './TestDevice';

interface Options {
  /** Signed in before the first render. */
  email?: string;
  hasOnboarded?: boolean;
}

/** Renders the whole app on a stand-in API. Assign `connection.network` to change the network. */
export async function renderWithStandIn({ email, hasOnboarded }: Options = {}) {
  const sets = [{ id: 'fees', mcqCount: 2 }];
  const api = createStandIn(sets);
  const connection: { network: Network } = { network: onlineNetwork };
  async function prepare({ accounts, http }: AppRuntime): Promise<void> {
    http.defaults.adapter = createStandInAdapter(api, (...args) => connection.network(...args));
    if (email) await accounts.service.signIn(email, api.auth.createCode(email));
  }
  const runtime = await renderApp({ content: createContent(sets), hasOnboarded, prepare });
  return { api, connection, runtime };
}
