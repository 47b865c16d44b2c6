import { fromByteArray } from 'base64-js';

import type { Report } from '../../domain/support/reportForm';
import type { HttpClient } from './httpClient';

/** Accepts only status 202: a Wi-Fi portal answers 200 without having stored anything. */
export async function postReport(http: HttpClient, report: Report): Promise<void> {
  const { status } = await http.post('/reports', report);
  if (status !== 202) throw new Error(`POST /reports returned status ${status}, expected 202`);
}

/** Returns the image as a data URI. Rejects with status 404 until the server has processed it. */
export async function fetchExhibit(http: HttpClient, exhibitId: string): Promise<string> {
  const response = await http.get<ArrayBuffer>(`/exhibits/${encodeURIComponent(exhibitId)}`, {
    responseType: 'arraybuffer',
  });
  const contentType = String(response.headers['content-type']);
  if (!contentType.startsWith('image/')) {
    throw new Error(`Exhibit ${exhibitId} has Content-Type ${contentType}, expected an image`);
  }
  return `data:${contentType};base64,${fromByteArray(new Uint8Array(response.data))}`;
}
