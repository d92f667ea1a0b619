import { z } from '@hono/zod-openapi';
import { FairFormatSchema, FairStatusSchema, ReservationStatusSchema } from '../../enums.ts';

const SeminarSchema = z
  .object({
    id: z.uuid(),
    title: z.string(),
    startAt: z.iso.datetime({ offset: true }),
    durationMinutes: z.int(),
    room: z.string(),
  })
  .openapi('Seminar');

export const ReservationSchema = z
  .object({
    id: z.uuid(),
    number: z.string(),
    note: z.string().nullable(),
    status: ReservationStatusSchema,
    checkedInAt: z.iso.datetime({ offset: true }).nullable(),
    exitedAt: z.iso.datetime({ offset: true }).nullable(),
  })
  .openapi('Reservation');
export type Reservation = z.infer<typeof ReservationSchema>;

/** A fair as one user sees it. Dates and times of day are in Japan time. */
export const FairSchema = z
  .object({
    id: z.uuid(),
    format: FairFormatSchema,
    date: z.iso.date(),
    openAt: z.string(),
    closeAt: z.string(),
    venueName: z.string(),
    venueAddress: z.string(),
    exhibitorPublishFrom: z.iso.date(),
    status: FairStatusSchema,
    seminars: z.array(SeminarSchema),
    exhibitorCount: z.int(),
    reservation: z.union([ReservationSchema, z.null()]),
    pointBalance: z.int(),
    isReservable: z.boolean(),
    isCurrent: z.boolean(),
  })
  .openapi('Fair');
export type Fair = z.infer<typeof FairSchema>;
