import { cp, rm } from 'node:fs/promises';
import path from 'node:path';
import { test as base, expect } from '@playwright/test';
import { startStandIn } from '../../tests/support/standIn.js';
import { OUTPUT_DIR, PHONE, WEB_DIR } from './browser.js';
import { skipOnboarding, storeSession } from './device.js';

export { expect };
export { expectAccessible } from './axe.js';
export { decodersLoaded, screenshot } from './browser.js';

export const test = base.extend({
  sample: [true, { option: true }],
  onboarded: [true, { option: true }],
  /** Further settings for the stand-in's server. */
  environment: [{}, { option: true }],

  // A copy, so that a build that finishes meanwhile cannot take chunks from under a running test.
  webDir: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const copy = path.join(OUTPUT_DIR, 'runs', `web-${process.pid}`);
      await cp(WEB_DIR, copy, { recursive: true });
      await provide(copy);
      await rm(copy, { recursive: true });
    },
    { scope: 'worker' },
  ],

  async api({ sample, environment, webDir }, provide) {
    const api = await startStandIn({ samples: sample, environment: { WEB_DIR: webDir, ...environment } });
    // A test may stop the server early.
    let closing;
    const close = () => (closing ??= api.close());
    await provide({ ...api, close });
    await close();
  },

  baseURL: ({ api }, provide) => provide(api.origin),

  /** The origins that pages may call. A test adds the mock servers that it starts. */
  allowedOrigins: ({ api }, provide) => provide(new Set([api.origin])),

  /** Readies a browser context, and fails the test if it calls elsewhere or leaves an error uncaught. */
  async prepareContext({ allowedOrigins, onboarded }, provide) {
    const problems = [];
    await provide(async (context) => {
      context.on('weberror', (failure) => problems.push(`Uncaught: ${failure.error().stack}`));
      await context.route(
        (url) => !allowedOrigins.has(url.origin),
        (route) => {
          problems.push(`Left our origin: ${route.request().url()}`);
          return route.abort();
        },
      );
      if (onboarded) await skipOnboarding(context);
    });
    expect(problems).toEqual([]);
  },

  async context({ context, prepareContext }, provide) {
    await prepareContext(context);
    await provide(context);
  },

  /** Opens another person's phone, in `browser` if given. Other options go to the new context. */
  async openPage({ browser: sharedBrowser, baseURL, serviceWorkers, prepareContext }, provide) {
    const contexts = [];
    await provide(async ({ browser = sharedBrowser, ...options } = {}) => {
      const context = await browser.newContext({ ...PHONE, baseURL, serviceWorkers, ...options });
      contexts.push(context);
      await prepareContext(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  /** Signs a new person in from the page's next load, and answers their session and API client. */
  async signIn({ api }, provide) {
    await provide(async (page, person) => {
      const session = await api.signIn(person);
      await storeSession(page.context(), session);
      return session;
    });
  },
});
