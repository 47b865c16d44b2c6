import { getExhibitButton, practiceHardItems, seedHardExhibitItem } from '../support/exhibits';
import { test } from './fixtures';
import { getButton, openTab, startAsGuest } from '../support/learner';
import { captureScreen } from './capture';

test('exhibits and a report', async ({ page, stack }) => {
  await seedHardExhibitItem(page, stack.apiUrl);
  await page.route('**/exhibits/*', (route) => route.abort());
  await startAsGuest(page);
  await practiceHardItems(page);
  await captureScreen(page, 'exhibit-not-downloaded');
  await page.unrouteAll();
  await getExhibitButton(page).waitFor({ timeout: 30_000 });
  await captureScreen(page, 'exhibit');
  await getExhibitButton(page).click();
  await captureScreen(page, 'exhibit-enlarged');
  await getButton(page, 'Zoom in').click();
  await captureScreen(page, 'exhibit-zoomed');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await getButton(page, 'Report a problem').click();
  await captureScreen(page, 'report');
  await page.getByRole('radio', { name: 'Something else' }).click();
  await page.getByRole('textbox', { name: /^Email/ }).fill('learner@');
  await getButton(page, 'Send').click();
  await captureScreen(page, 'report-invalid');
  await page.getByRole('textbox', { name: /^Email/ }).clear();
  await page.getByRole('textbox', { name: 'Details' }).fill('One label is hard to read.');
  await getButton(page, 'Close').click();
  await captureScreen(page, 'report-discard');
  await getButton(page, 'Keep writing').click();
  await getButton(page, 'Send').click();
  await captureScreen(page, 'report-sent');
});

test('help and support offline', async ({ page, context }) => {
  await startAsGuest(page);
  await context.setOffline(true);
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Help and support/ }).click();
  await captureScreen(page, 'report-support-offline');
  await page.getByRole('textbox', { name: 'Your message' }).fill('Can I study on two phones?');
  await getButton(page, 'Send').click();
  await captureScreen(page, 'report-queued');
});
