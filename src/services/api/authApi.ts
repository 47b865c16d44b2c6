import * as v from 'valibot';

import type { HttpClient } from './httpClient';

const credentialsSchema = v.object({ token: v.string(), userId: v.string() });

export async function requestCode(http: HttpClient, email: string): Promise<void> {
  // A Wi-Fi portal answers 200, so only the contract's status is a success.
  await http.post('/auth/code', { email }, { validateStatus: (status) => status === 202 });
}

export async function verifyCode(http: HttpClient, email: string, code: string) {
  const response = await http.post<unknown>('/auth/verify', { email, code });
  return v.parse(credentialsSchema, response.data);
}
