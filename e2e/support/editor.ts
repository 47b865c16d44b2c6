import { execFile } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { promisify } from 'node:util';
import { runGo } from '../../scripts/lib/go';
import { fetchCode } from './account';

/** The address to which server/dev grants the editor role. */
const EDITOR_EMAIL = 'editor@example.com';

/** Runs contentctl with `args`, and resolves with its standard output. */
export type RunContentctl = (...args: string[]) => Promise<string>;

/** Builds contentctl into `workDirectory`, and signs it in to `apiUrl` with the mailed code. */
export async function signInAsEditor(
  apiUrl: string,
  workDirectory: string,
): Promise<RunContentctl> {
  const programPath = path.join(workDirectory, 'contentctl');
  await runGo(['build', '-buildvcs=false', '-o', programPath, './cmd/contentctl']);
  // contentctl stores its token in the user's configuration directory.
  const env = { PINCITE_API_URL: apiUrl, HOME: workDirectory, XDG_CONFIG_HOME: workDirectory };
  const startContentctl = (args: string[]) => promisify(execFile)(programPath, args, { env });

  const login = startContentctl(['login', EDITOR_EMAIL]);
  await Promise.race([once(login.child.stdout!, 'data'), login]);
  login.child.stdin!.end(`${await fetchCode(apiUrl, EDITOR_EMAIL)}\n`);
  await login;

  return async (...args) => (await startContentctl(args)).stdout;
}
