import type { AxiosAdapter } from 'axios';
import { toByteArray } from 'base64-js';

import type { Content } from '../../src/domain/types';
import { createContent } from './contentFixtures';
import { createScriptedAdapter } from './scriptedAdapter';

/** The signature and header chunk of a 400 × 200 PNG. */
const PNG_BASE64 = 'iVBORw0KGgoAAAANSUhEUgAAAZAAAADICAIAAABJdyC1';

/** The data URI of every image that `createExhibitAdapter` serves. */
export const EXHIBIT_URI = `data:image/png;base64,${PNG_BASE64}`;

/** The set "deeds", with one question per exhibit. The alt text is "Drawing of <id>". */
export function createExhibitContent(exhibitIds: string[]): Content {
  const content = createContent([{ id: 'deeds', mcqCount: exhibitIds.length }]);
  const items = content.items.map((item, index) => ({
    ...item,
    exhibit: { id: String(exhibitIds[index]), altText: `Drawing of ${exhibitIds[index]}` },
  }));
  return { ...content, items };
}

/** Serves the exhibits of `readyIds`, and answers 404 otherwise. */
export function createExhibitAdapter(readyIds: string[]): AxiosAdapter {
  const headers = { 'content-type': 'image/png' };
  return createScriptedAdapter(({ url }) =>
    readyIds.some((id) => url === `/exhibits/${id}`)
      ? { status: 200, headers, data: toByteArray(PNG_BASE64).buffer }
      : { status: 404 },
  );
}
