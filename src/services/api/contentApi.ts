import * as v from 'valibot';

import type { Content, Item } from '../../domain/types';
import { forEachWithYield } from '../scheduling';
import { contentEnvelopeSchema, itemSchema } from './contentSchemas';
import type { HttpClient } from './httpClient';

/** Rejects if the response is cut off or does not match the contract. */
export async function fetchContent(http: HttpClient, since: string | null): Promise<Content> {
  const response = await http.get<unknown>('/content', { params: { since } });
  const content = v.parse(contentEnvelopeSchema, response.data);
  const items: Item[] = [];
  await forEachWithYield(content.items, (item) => items.push(v.parse(itemSchema, item)));
  return { ...content, items };
}
