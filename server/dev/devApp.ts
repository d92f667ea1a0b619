import type { HttpBindings } from '@hono/node-server';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { createApp } from '../src/app.ts';
import type { Dependencies } from '../src/dependencies.ts';
import type { FakeGiftProvider } from './fakeGiftProvider.ts';
import type { FakePushSender } from './fakePushSender.ts';
import type { Mailbox } from './mailbox.ts';
import { listScannableCodes } from './scannableCodes.ts';

export interface DevDependencies extends Dependencies {
  mailbox: Mailbox;
  pushSender: FakePushSender;
  giftProvider: FakeGiftProvider;
}

/** Wraps the production app with CORS for the browser preview and with the /dev routes. */
export function createDevApp(dependencies: DevDependencies) {
  const { mailbox, pushSender, giftProvider } = dependencies;
  const productionApp = createApp(dependencies);

  return new Hono<{ Bindings: HttpBindings }>()
    .use(cors({ exposeHeaders: ['X-Server-Time'], maxAge: 600 }))
    .get('/dev/mailbox', (context) =>
      context.json({ items: mailbox.listMails(context.req.query('email')) }),
    )
    .get('/dev/pushes', (context) => context.json({ items: pushSender.sent.toReversed() }))
    .get('/dev/codes', async (context) =>
      context.json({ items: await listScannableCodes(dependencies) }),
    )
    .get('/dev/gift-provider', (context) => context.json({ isFailing: giftProvider.isFailing }))
    .put('/dev/gift-provider', async (context) => {
      giftProvider.isFailing = (await context.req.json<{ isFailing: boolean }>()).isFailing;
      return context.json({ isFailing: giftProvider.isFailing });
    })
    .all('*', (context) => productionApp.fetch(context.req.raw, context.env));
}
