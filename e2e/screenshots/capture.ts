import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { PROJECT_ROOT } from '../../scripts/lib/environment';
import { listOpenItems } from '../../src/domain/access';
import { buildCatalog } from '../../src/domain/catalog';
import type { Content } from '../../src/domain/types';
import {
  createHistoryValues,
  createRealisticHistory,
  writeDeviceData,
} from '../support/deviceData';
import { expect, test } from './fixtures';
import { startAsGuest } from '../support/learner';
import { listLayoutFindings } from './layoutAudit';

const ANIMATION_MS = 500;

/** Saves screenshots/<project>/<name>.png, and fails the test on a layout or serious axe finding. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(ANIMATION_MS);
  const projectName = test.info().project.name;
  await page.screenshot({
    path: path.join(PROJECT_ROOT, 'screenshots', projectName, `${name}.png`),
  });
  expect.soft(await listLayoutFindings(page), `layout findings on ${name}`).toEqual([]);
  if (!projectName.startsWith('phone')) return;
  const { violations } = await new AxeBuilder({ page }).analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
  expect.soft(findings, `axe findings on ${name}`).toEqual([]);
}

/** Opens Study as a guest who has been studying the free sets. `values` adds stored values. */
export async function startWithProgress(
  page: Page,
  content: Content,
  values: Record<string, unknown> = {},
): Promise<void> {
  const history = createRealisticHistory(listOpenItems(buildCatalog(content), false));
  await writeDeviceData(page, { ...createHistoryValues(history), ...values });
  await startAsGuest(page);
}
