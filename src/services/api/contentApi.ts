import * as v from 'valibot';

import type { Content } from '../../domain/types';
import { contentSchema } from './contentSchemas';
import type { HttpClient } from './httpClient';

/** Rejects if the response is cut off or does not match the contract. */
export async function fetchContent(http: HttpClient, since: string | null): Promise<Content> {
  const response = await http.get<unknown>('/content', { params: { since } });
  return v.parse(contentSchema, response.data);
}
