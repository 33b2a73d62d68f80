import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { NotificationAdapters } from '../../../../apps/server/src/adapters/notifications/createNotificationAdapters.ts';
import type { Email } from '../../../../apps/server/src/adapters/notifications/Mailer.ts';
import type { Push } from '../../../../apps/server/src/adapters/notifications/Notifier.ts';

const paramsSchema = z.object({ pushToken: z.string().toLowerCase() });
const querySchema = z.object({ afterIndex: z.coerce.number().int().default(-1) });

/** `index` counts the pushes to all tokens, from 0. */
type SentPush = Push & { index: number };

export type FakeNotifications = {
  adapters: NotificationAdapters;
  /** Oldest first, as is `listEmails`. */
  listPushes: () => SentPush[];
  listEmails: () => Email[];
  registerRoutes: (server: FastifyInstance) => void;
};

/** Accepts every push and email, and keeps them in memory. */
export function createFakeNotifications(): FakeNotifications {
  const pushes: SentPush[] = [];
  const emails: Email[] = [];

  return {
    adapters: {
      notifier: {
        sendPush: async (push) => {
          pushes.push({ ...push, index: pushes.length });
          return { status: 'sent' };
        },
      },
      mailer: {
        sendEmail: async (email) => {
          emails.push(email);
        },
      },
    },
    listPushes: () => [...pushes],
    listEmails: () => [...emails],
    registerRoutes: (server) => {
      // The preview polls this with the `index` of the last push that it received.
      server.get('/notifications/pushes/:pushToken', async (request): Promise<SentPush[]> => {
        const { pushToken } = paramsSchema.parse(request.params);
        const { afterIndex } = querySchema.parse(request.query);
        return pushes.filter((push) => push.pushToken === pushToken && push.index > afterIndex);
      });
      server.get('/notifications/emails', async () => emails);
    },
  };
}
