import type { AxiosAdapter } from 'axios';
import { Image } from 'react-native';

import type { Content } from '../../src/domain/types';
import { createContent } from './contentFixtures';
import { createScriptedAdapter } from './scriptedAdapter';

/** The data URI of every image that `createExhibitAdapter` serves. */
export const EXHIBIT_URI = 'data:image/png;base64,AQID';

/** The set "deeds", with one question per exhibit. The alt text is "Drawing of <id>". */
export function createExhibitContent(exhibitIds: string[]): Content {
  const content = createContent([{ id: 'deeds', mcqCount: exhibitIds.length }]);
  const items = content.items.map((item, index) => ({
    ...item,
    exhibit: { id: String(exhibitIds[index]), altText: `Drawing of ${exhibitIds[index]}` },
  }));
  return { ...content, items };
}

/** Serves the exhibits of `readyIds`, answers 404 otherwise, and mocks the native image decoder. */
export function createExhibitAdapter(readyIds: string[]): AxiosAdapter {
  jest.spyOn(Image, 'getSize').mockImplementation((_uri, onSuccess) => onSuccess(400, 200));
  const headers = { 'content-type': 'image/png' };
  return createScriptedAdapter(({ url }) =>
    readyIds.some((id) => url === `/exhibits/${id}`)
      ? { status: 200, headers, data: Uint8Array.of(1, 2, 3).buffer }
      : { status: 404 },
  );
}
