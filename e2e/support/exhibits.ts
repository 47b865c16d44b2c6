import type { Locator, Page } from '@playwright/test';
import { listOpenItems } from '../../src/domain/access';
import { buildCatalog } from '../../src/domain/catalog';
import type { Exhibit } from '../../src/domain/types';
import { createAttemptRecord, createHistoryValues, writeDeviceData } from './deviceData';
import { fetchContent, getButton, openTab } from './learner';

/** Stores a history in which the only hard item is a free question that has an exhibit. */
export async function seedHardExhibitItem(page: Page, apiUrl: string): Promise<Exhibit> {
  const catalog = buildCatalog(await fetchContent(apiUrl));
  const item = listOpenItems(catalog, false).find((candidate) => candidate.exhibit);
  if (!item?.exhibit) throw new Error('No free item has an exhibit');
  const attempts = [3, 2, 1].map((age) => createAttemptRecord(item.id, false, Date.now() - age));
  await writeDeviceData(page, createHistoryValues(attempts));
  return item.exhibit;
}

export async function practiceHardItems(page: Page): Promise<void> {
  await openTab(page, 'Hard');
  await getButton(page, 'Practice these').click();
}

export function getExhibitButton(page: Page): Locator {
  return page.getByRole('button', { name: /^Enlarge exhibit/ });
}
