import type { AxiosRequestConfig } from 'axios';
import * as v from 'valibot';

import type { Profile } from '../../domain/types';
import type { HttpClient } from './httpClient';
import {
  attemptSchema,
  essayResponseSchema,
  examSessionSchema,
  hardMarkSchema,
} from './recordSchemas';
import type { components } from './schema.gen';

export type ProgressPage = components['schemas']['ProgressPage'];

/** The upload route of each list of records, by the list's field name. */
export const UPLOAD_PATHS = {
  attempts: '/attempts',
  hardMarks: '/hard-marks',
  examSessions: '/exam-sessions',
  essayResponses: '/essay-responses',
} as const;

export type RecordField = keyof typeof UPLOAD_PATHS;

const progressPageSchema: v.GenericSchema<ProgressPage> = v.object({
  attempts: v.array(attemptSchema),
  hardMarks: v.array(hardMarkSchema),
  examSessions: v.array(examSessionSchema),
  essayResponses: v.array(essayResponseSchema),
  resetGeneration: v.number(),
  resetAt: v.nullable(v.string()),
  nextCursor: v.string(),
  hasMore: v.boolean(),
});

export const profileSchema = v.object({
  examDate: v.nullable(v.string()),
  examFormatId: v.nullable(v.string()),
  dailyMinutes: v.nullable(v.number()),
}) satisfies v.GenericSchema<Profile>;

const uploadResultSchema = v.object({ storedCount: v.number() });
const resetResultSchema = v.object({ resetGeneration: v.number(), resetAt: v.string() });
const usageSchema = v.object({ examBuildsUsed: v.number() });

export type AccountApi = ReturnType<typeof createAccountApi>;

/**
 * The routes of the account that `token` belongs to. A method rejects unless the response matches
 * the contract, so a Wi-Fi portal's 200 never counts as an acknowledgement.
 */
export function createAccountApi(http: HttpClient, token: string, signal?: AbortSignal) {
  const headers = { Authorization: `Bearer ${token}` };

  async function sendRequest<Body>(schema: v.GenericSchema<Body>, config: AxiosRequestConfig) {
    const response = await http.request<unknown>({ ...config, headers, signal });
    return v.parse(schema, response.data);
  }

  async function sendCommand(method: string, url: string): Promise<void> {
    await sendRequest(v.unknown(), { method, url, validateStatus: (status) => status === 204 });
  }

  return {
    fetchProgress: (cursor: string | null) =>
      sendRequest(progressPageSchema, { url: '/progress', params: { cursor } }),
    uploadRecords: (field: RecordField, records: readonly unknown[], resetGeneration: number) =>
      sendRequest(uploadResultSchema, {
        method: 'post',
        url: UPLOAD_PATHS[field],
        data: { [field]: records, resetGeneration },
      }),
    resetProgress: (resetId: string) =>
      sendRequest(resetResultSchema, { method: 'post', url: '/progress/reset', data: { resetId } }),
    fetchProfile: () => sendRequest(profileSchema, { url: '/profile' }),
    putProfile: (data: Profile) =>
      sendRequest(profileSchema, { method: 'put', url: '/profile', data }),
    fetchUsage: () => sendRequest(usageSchema, { url: '/usage' }),
    putUsage: (examBuildsUsed: number) =>
      sendRequest(usageSchema, { method: 'put', url: '/usage', data: { examBuildsUsed } }),
    revokeToken: () => sendCommand('post', '/auth/logout'),
    deleteAccount: () => sendCommand('delete', '/account'),
  };
}
