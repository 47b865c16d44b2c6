import { expect, test } from './fixtures';

test('the preview reaches the API of its own stack', async ({ page, stack }) => {
  const apiResponse = page.waitForResponse((response) => response.url().startsWith(stack.apiUrl));
  await page.goto('/');
  expect((await apiResponse).ok()).toBe(true);
});

test('the preview loads each font family', async ({ page }) => {
  await page.goto('/');
  for (const weight of ['Regular', 'Medium', 'SemiBold', 'Bold']) {
    const faceCount = await page.evaluate(
      async (font) => (await document.fonts.load(font)).length,
      `16px BricolageGrotesque-${weight}`,
    );
    expect(faceCount).toBe(1);
  }
});

test.describe('with stack options', () => {
  test.use({ stackOptions: {} });

  test('a second device opens the same stack at phone size', async ({ createDevice, stack }) => {
    const device = await createDevice();
    await device.goto('/');
    expect(new URL(device.url()).origin).toBe(stack.previewUrl);
    expect(device.viewportSize()).toEqual({ width: 390, height: 844 });
  });
});
