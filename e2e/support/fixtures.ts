import { test as baseTest, type BrowserContext, type Page } from '@playwright/test';
import { startStack, type StackAddresses, type StackOptions } from './stack';

interface Fixtures {
  /** Set with `test.use` to give each test a stack of its own instead of the shared one. */
  stackOptions: StackOptions | undefined;
  /** The stack that `page.goto('/')` opens. */
  stack: StackAddresses;
  /** Returns a page with empty storage: a second phone on the same stack. */
  createDevice: () => Promise<Page>;
}

function getSharedStack(): StackAddresses {
  if (!process.env.E2E_SHARED_STACK) {
    throw new Error('E2E_SHARED_STACK is not set: e2e/support/globalSetup.ts did not run.');
  }
  return JSON.parse(process.env.E2E_SHARED_STACK) as StackAddresses;
}

export const test = baseTest.extend<Fixtures>({
  stackOptions: [undefined, { option: true }],

  stack: async ({ stackOptions }, use) => {
    const sharedStack = getSharedStack();
    if (!stackOptions) {
      await use(sharedStack);
      return;
    }
    const { artifactDirectory } = sharedStack;
    const stack = await startStack({ artifactDirectory, ...stackOptions });
    await use(stack);
    await stack.stop();
  },

  baseURL: ({ stack }, use) => use(stack.previewUrl),

  createDevice: async ({ browser }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect } from '@playwright/test';
