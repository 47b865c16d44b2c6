import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { createSeededRandom } from '../../dev/testing/seededRandom';
import { splitIntoBatches } from '../../src/domain/collections';
import { MS_PER_DAY, toLocalDate } from '../../src/domain/dates';
import type { ProgressRecord } from '../../src/domain/progressRecords';
import type { Item } from '../../src/domain/types';
import { CHUNK_SIZE } from '../../src/services/storage/progressLog';
import { encodeValue } from '../../src/services/storage/storedValue';

/** Writes stored values into the preview's storage. The app reads them at its next `page.goto`. */
export async function writeDeviceData(page: Page, values: Record<string, unknown>): Promise<void> {
  const entries = Object.entries(values).map(([key, value]) => [key, encodeValue(value)]);
  // A page of the preview's origin on which the app is not running.
  await page.goto('/preview.css');
  await page.evaluate(async (storedEntries) => {
    const request = indexedDB.open('pincite', 1);
    request.onupgradeneeded = () => request.result.createObjectStore('entries');
    await new Promise((resolve) => request.addEventListener('success', resolve));
    const transaction = request.result.transaction('entries', 'readwrite');
    for (const [key, text] of storedEntries) transaction.objectStore('entries').put(text, key);
    await new Promise((resolve) => transaction.addEventListener('complete', resolve));
    request.result.close();
  }, entries);
}

/** The stored values of a guest's history. */
export function createHistoryValues(records: ProgressRecord[]): Record<string, unknown> {
  const id = randomUUID();
  const offsets = { length: records.length, uploadedOffset: 0, confirmedOffset: 0 };
  const chunks = splitIntoBatches(records, CHUNK_SIZE);
  return {
    'progress/manifest': [{ id, ownerId: null, origin: 'guest', ...offsets, failedIds: [] }],
    ...Object.fromEntries(chunks.map((chunk, index) => [`progress/${id}/${index}`, chunk])),
  };
}

export function createAttemptRecord(
  itemId: string,
  correct: boolean,
  timestamp: number,
): ProgressRecord {
  const answeredAt = new Date(timestamp).toISOString();
  const localDate = toLocalDate(timestamp);
  return {
    kind: 'attempt',
    data: { id: randomUUID(), itemId, mode: 'mcq', correct, answeredAt, localDate },
  };
}

/** Twelve days of study, up to yesterday, by a learner who is weaker in contracts. */
export function createRealisticHistory(items: Item[]): ProgressRecord[] {
  const random = createSeededRandom(7);
  const studiedItems = items.filter(() => random() < 0.7);
  return Array.from({ length: 12 }, (_, day) => Date.now() - (12 - day) * MS_PER_DAY).flatMap(
    (dayStart, day) =>
      studiedItems
        .filter(() => random() < 0.4)
        .map((item, index) => {
          const skill = (item.setId.startsWith('contracts') ? 0.45 : 0.72) + day * 0.02;
          return createAttemptRecord(item.id, random() < skill, dayStart + index);
        }),
  );
}
