import { randomInt, randomUUID } from 'node:crypto';

import { normalizeEmail } from '../../src/domain/signIn';
import { Refusal, type Schemas } from './protocol';
import { StandInAccount } from './StandInAccount';

const CODE_LIFETIME_MS = 600_000;
const MAX_TRY_COUNT = 5;

function parseEmail(text: string): string {
  const email = normalizeEmail(text);
  if (!email) throw new Refusal(400, 'invalid_request', 'email is not an address');
  return email;
}

/** Sign-in codes, tokens and the accounts that they lead to. */
export class StandInAuth {
  readonly accountsByEmail = new Map<string, StandInAccount>();
  readonly accountsByToken = new Map<string, StandInAccount>();

  private readonly codesByEmail = new Map<
    string,
    { code: string; expiresAt: number; tryCount: number }
  >();

  constructor(private readonly onProgressChange: (account: StandInAccount) => void) {}

  createCode(email: string): string {
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    const expiresAt = Date.now() + CODE_LIFETIME_MS;
    this.codesByEmail.set(parseEmail(email), { code, expiresAt, tryCount: 0 });
    return code;
  }

  getCode(email: string): string {
    const entry = this.codesByEmail.get(parseEmail(email));
    if (!entry) throw new Refusal(404, 'not_found', 'No code was sent to email');
    return entry.code;
  }

  verifyCode(request: Schemas['VerifyRequest']): Schemas['Credentials'] {
    const email = parseEmail(request.email);
    const entry = this.codesByEmail.get(email);
    if (!entry || entry.expiresAt <= Date.now() || entry.tryCount >= MAX_TRY_COUNT) {
      throw new Refusal(400, 'code_expired', 'The code has expired, was used or has no tries left');
    }
    entry.tryCount += 1;
    if (request.code.replace(/\s/g, '') !== entry.code) {
      throw new Refusal(400, 'code_incorrect', 'The code is incorrect');
    }
    this.codesByEmail.delete(email);
    const account = this.findOrCreateAccount(email);
    const token = randomUUID();
    this.accountsByToken.set(token, account);
    return { token, userId: account.userId };
  }

  authenticate(token: string): StandInAccount {
    const account = this.accountsByToken.get(token);
    if (!account) throw new Refusal(401, 'unauthorized', 'The token is missing or revoked');
    if (account.isDeleted) throw new Refusal(401, 'account_deleted', 'The account was deleted');
    return account;
  }

  private findOrCreateAccount(email: string): StandInAccount {
    const existing = this.accountsByEmail.get(email);
    if (existing && !existing.isDeleted) return existing;
    const account: StandInAccount = new StandInAccount(() => this.onProgressChange(account));
    this.accountsByEmail.set(email, account);
    return account;
  }
}
