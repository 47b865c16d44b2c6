import { EventEmitter } from 'node:events';
import * as v from 'valibot';

import type { Content } from '../../src/domain/types';
import { type RecordField, UPLOAD_PATHS } from '../../src/services/api/accountApi';
import type { paths } from '../../src/services/api/schema.gen';
import {
  parseBody,
  Refusal,
  type Schemas,
  type StandInRequest,
  type StandInResponse,
} from './protocol';
import type { StandInAccount } from './StandInAccount';
import { StandInAuth } from './StandInAuth';

type Route = `${'GET' | 'HEAD' | 'POST' | 'PUT' | 'DELETE'} ${keyof paths | '/dev/mail'}`;

const emailSchema = v.object({ email: v.string() });
const verifySchema = v.object({ email: v.string(), code: v.string() });
const resetSchema = v.object({ resetId: v.pipe(v.string(), v.uuid()) });
const usageSchema = v.object({ examBuildsUsed: v.pipe(v.number(), v.minValue(0)) });
const profileSchema = v.object({
  examDate: v.nullish(v.pipe(v.string(), v.isoDate()), null),
  examFormatId: v.nullish(v.string(), null),
  dailyMinutes: v.nullish(v.pipe(v.number(), v.minValue(5), v.maxValue(240)), null),
});

const sendOk = (body?: unknown): StandInResponse => ({ status: 200, body });

/** The learner's routes of server/openapi.yaml, in memory and without a socket. */
export class StandInApi {
  readonly events = new EventEmitter<{
    accountEvent: [account: StandInAccount, type: Schemas['Event']['type']];
    code: [email: string, code: string];
  }>();
  readonly auth = new StandInAuth((account) =>
    this.events.emit('accountEvent', account, 'progress_updated'),
  );
  /** The most records in one page of `GET /progress`. */
  pageSize = 2000;

  constructor(private readonly content: Content) {}

  handleRequest(request: StandInRequest): StandInResponse {
    const route = `${request.method.toUpperCase()} ${request.url.pathname}` as Route;
    try {
      return this.handlePublicRoute(route, request) ?? this.handleAccountRoute(route, request);
    } catch (error) {
      if (error instanceof Refusal) return error.toResponse();
      throw error;
    }
  }

  private handlePublicRoute(route: Route, { url, body }: StandInRequest): StandInResponse | null {
    switch (route) {
      case 'GET /healthz':
      case 'HEAD /healthz':
      case 'GET /readyz':
        return sendOk();
      case 'GET /content':
        return sendOk(this.content);
      case 'GET /dev/mail':
        return sendOk({ code: this.auth.getCode(url.searchParams.get('email') ?? '') });
      case 'POST /auth/code': {
        const { email } = parseBody(emailSchema, body);
        this.events.emit('code', email, this.auth.createCode(email));
        return { status: 202 };
      }
      case 'POST /auth/verify':
        return sendOk(this.auth.verifyCode(parseBody(verifySchema, body)));
      case 'POST /reports':
        return { status: 202 };
      default:
        return null;
    }
  }

  private handleAccountRoute(route: Route, request: StandInRequest): StandInResponse {
    const { url, body, authorization = '' } = request;
    const token = authorization.replace('Bearer ', '');
    const account = this.auth.authenticate(token);
    const uploadField = (Object.keys(UPLOAD_PATHS) as RecordField[]).find(
      (field) => route === `POST ${UPLOAD_PATHS[field]}`,
    );
    if (uploadField) return sendOk(account.storeBatch(uploadField, body));
    switch (route) {
      case 'GET /progress':
        return sendOk(account.readPage(Number(url.searchParams.get('cursor')), this.pageSize));
      case 'POST /progress/reset':
        return sendOk(account.resetProgress(parseBody(resetSchema, body).resetId));
      case 'GET /profile':
        return sendOk(account.profile);
      case 'PUT /profile':
        account.profile = parseBody(profileSchema, body);
        return sendOk(account.profile);
      case 'GET /usage':
        return sendOk({ examBuildsUsed: account.examBuildsUsed } satisfies Schemas['Usage']);
      case 'PUT /usage': {
        const { examBuildsUsed } = parseBody(usageSchema, body);
        account.examBuildsUsed = Math.max(account.examBuildsUsed, examBuildsUsed);
        return this.handleAccountRoute('GET /usage', request);
      }
      case 'POST /auth/logout':
        this.auth.accountsByToken.delete(token);
        return { status: 204 };
      case 'DELETE /account':
        account.isDeleted = true;
        this.events.emit('accountEvent', account, 'account_deleted');
        return { status: 204 };
      default:
        throw new Refusal(404, 'not_found', `The stand-in has no route ${route}`);
    }
  }
}
