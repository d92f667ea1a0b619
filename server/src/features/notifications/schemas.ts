import { z } from '@hono/zod-openapi';
import { FairSchema } from '../fairs/schemas.ts';

export const PushCategorySchema = z
  .enum(['announcements', 'publishing', 'reminders', 'messages', 'points'])
  .openapi('PushCategory');

/** The kinds that are also kept in the list behind the bell. */
const NotificationKindSchema = z
  .enum(['fair_announced', 'fair_cancelled', 'exhibitors_published', 'fair_tomorrow', 'fair_today'])
  .openapi('NotificationKind');
export type NotificationKind = z.infer<typeof NotificationKindSchema>;

/** The `data` of a push, from which the app chooses the screen to open. */
export const PushDataSchema = z.union([
  z.object({ kind: z.literal('message_received'), conversationId: z.uuid() }),
  z.object({ kind: z.literal('points_changed'), fairId: z.uuid() }),
  z.object({ kind: NotificationKindSchema, fairId: z.uuid() }),
]);
export type PushData = z.infer<typeof PushDataSchema>;

export const NotificationSchema = z
  .object({
    id: z.uuid(),
    kind: NotificationKindSchema,
    fair: FairSchema.pick({ id: true, format: true, date: true, venueName: true }),
    createdAt: z.date(),
    isUnread: z.boolean(),
  })
  .openapi('Notification');
export type Notification = z.infer<typeof NotificationSchema>;

export const NotificationPrefSchema = z
  .object({
    announcements: z.boolean(),
    publishing: z.boolean(),
    reminders: z.boolean(),
    messages: z.boolean(),
    points: z.boolean(),
  })
  .openapi('NotificationPref');
export type NotificationPref = z.infer<typeof NotificationPrefSchema>;

export const PushTokenSchema = z
  .object({
    pushToken: z.string().regex(/^[!-~]{1,1024}$/, 'Must be 1 to 1024 printable ASCII characters'),
    platform: z.enum(['ios', 'android']),
  })
  .openapi('PushToken');
export type PushToken = z.infer<typeof PushTokenSchema>;
