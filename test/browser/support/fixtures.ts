import { test as base, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';

/** Every test fails on a console error, an uncaught exception or a request to another origin. */
export const test = base.extend({
  app: async ({ page, baseURL }, provideFixture) => {
    const app = new AppDriver(page);
    const foreignRequests = [];
    page.on('console', (message) => {
      if (message.type() === 'error') app.consoleErrors.push(message.text());
    });
    page.on('pageerror', (error) => app.consoleErrors.push(error.message));
    await page.route(
      (url) => url.origin !== baseURL,
      (route) => {
        foreignRequests.push(route.request().url());
        return route.abort();
      },
    );

    await provideFixture(app);

    expect(foreignRequests).toEqual([]);
    expect(app.consoleErrors).toEqual([]);
  },
});

export { expect };
