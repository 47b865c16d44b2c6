import { getExhibitButton, practiceHardItems, seedHardExhibitItem } from './support/exhibits';
import { expect, test } from './support/fixtures';
import { getButton, startAsGuest } from './support/learner';

test('a stored exhibit shows and enlarges after a restart without the server', async ({
  page,
  stack,
}) => {
  const { altText } = await seedHardExhibitItem(page, stack.apiUrl);
  await startAsGuest(page);
  await practiceHardItems(page);
  await expect(getExhibitButton(page).locator('img')).toBeAttached();

  await page.route(`${stack.apiUrl}/**`, (route) => route.abort('internetdisconnected'));
  await page.reload();
  await practiceHardItems(page);
  await expect(getExhibitButton(page).locator('img')).toBeAttached();
  await getExhibitButton(page).click();
  const image = page.getByRole('img', { name: altText }).locator('img');
  await expect(image).toHaveJSProperty('complete', true);

  const getWidth = async () => (await image.boundingBox())?.width ?? 0;
  await expect.poll(getWidth).toBe(page.viewportSize()?.width);
  const fittedWidth = await getWidth();
  await getButton(page, 'Zoom in').click();
  await expect.poll(getWidth).toBeCloseTo(1.6 * fittedWidth, 0);

  // A drag stops once the image's left edge reaches the window's.
  await page.mouse.move(20, 420);
  await page.mouse.down();
  await page.mouse.move(370, 420, { steps: 10 });
  await page.mouse.up();
  await expect.poll(async () => (await image.boundingBox())?.x).toBeCloseTo(0, 0);
});

test('an exhibit that is not ready shows its alt text until a retry gets it', async ({
  page,
  stack,
}) => {
  const { altText } = await seedHardExhibitItem(page, stack.apiUrl);
  await page.route('**/exhibits/*', (route) =>
    route.fulfill({ status: 404, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await startAsGuest(page);
  await practiceHardItems(page);
  await expect(page.getByText(altText)).toBeVisible();

  await page.unrouteAll();
  await expect(getExhibitButton(page)).toBeVisible({ timeout: 30_000 });
});
