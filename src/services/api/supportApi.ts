import { fromByteArray } from 'base64-js';
import { imageDimensionsFromData } from 'image-dimensions';

import type { Report } from '../../domain/support/reportForm';
import type { HttpClient } from './httpClient';

/** Accepts only status 202: a Wi-Fi portal answers 200 without having stored anything. */
export async function postReport(http: HttpClient, report: Report): Promise<void> {
  const { status } = await http.post('/reports', report);
  if (status !== 202) throw new Error(`POST /reports returned status ${status}, expected 202`);
}

/** Returns the image as a data URI. Rejects with status 404 until the server has processed it. */
export async function fetchExhibit(
  http: HttpClient,
  exhibitId: string,
): Promise<{ uri: string; aspectRatio: number }> {
  const response = await http.get<ArrayBuffer>(`/exhibits/${encodeURIComponent(exhibitId)}`, {
    responseType: 'arraybuffer',
  });
  const bytes = new Uint8Array(response.data);
  // `Image.getSize` rejects data URIs on Android.
  const image = imageDimensionsFromData(bytes);
  if (!image) throw new Error(`The response for exhibit ${exhibitId} is not an image`);
  return {
    uri: `data:image/${image.type};base64,${fromByteArray(bytes)}`,
    aspectRatio: image.width / image.height,
  };
}
