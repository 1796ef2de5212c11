import {
  test as base,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
} from "@playwright/test";

interface Fixtures {
  /** Uncaught and unexpected errors from every page. A test fails unless this ends empty. */
  pageErrors: string[];
  /** Opens a page with its own storage and sign-in: a second device. */
  openDevice(options?: BrowserContextOptions): Promise<Page>;
}

function collectErrors(context: BrowserContext, pageErrors: string[]): void {
  context.on("weberror", (webError) => pageErrors.push(String(webError.error().stack)));
  context.on("console", (message) => {
    if (message.text().startsWith("Unexpected error:")) pageErrors.push(message.text());
  });
}

export const test = base.extend<Fixtures>({
  pageErrors: [
    async ({ context }, provide) => {
      const pageErrors: string[] = [];
      collectErrors(context, pageErrors);
      await provide(pageErrors);
      expect(pageErrors).toEqual([]);
    },
    { auto: true },
  ],
  async openDevice({ browser, pageErrors }, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      collectErrors(context, pageErrors);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
