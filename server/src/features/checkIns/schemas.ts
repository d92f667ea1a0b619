import { z } from '@hono/zod-openapi';
import { ReservationStatusSchema } from '../../enums.ts';
import { createTextSchema } from '../../text/schemas.ts';
import { ScannedTextSchema, TokenPurposeSchema } from '../../tokens/qrToken.ts';
import { FairSchema } from '../fairs/schemas.ts';

/** All that staff see of a seeker. `note` is the reservation's question to staff. */
const AttendeeSchema = z
  .object({
    reservationId: z.uuid(),
    number: z.string(),
    name: z.string(),
    nameKana: z.string(),
    note: z.string().nullable(),
    status: ReservationStatusSchema,
    checkedInAt: z.date().nullable(),
  })
  .openapi('Attendee');
export type Attendee = z.infer<typeof AttendeeSchema>;

export const ListedAttendeeSchema = AttendeeSchema.extend({
  exitedAt: z.date().nullable(),
}).openapi('ListedAttendee');
export type ListedAttendee = z.infer<typeof ListedAttendeeSchema>;

const CheckInActionSchema = z
  .object({
    action: z.enum(['scan', 'manual', 'undo']),
    staffName: z.string(),
    createdAt: z.date(),
  })
  .openapi('CheckInAction');
export type CheckInAction = z.infer<typeof CheckInActionSchema>;

export const AttendeeDetailSchema = ListedAttendeeSchema.extend({
  /** Null unless the check-in can be undone now. */
  undoableUntil: z.date().nullable(),
  actions: z.array(CheckInActionSchema),
}).openapi('AttendeeDetail');

/** `reserved` includes those who have checked in, and `checkedIn` those who have exited. */
export const AttendeeCountsSchema = z
  .object({ reserved: z.int(), checkedIn: z.int(), exited: z.int() })
  .openapi('AttendeeCounts');
export type AttendeeCounts = z.infer<typeof AttendeeCountsSchema>;

const UUID_LENGTH = 36;

export function formatAttendeeCursor({ reservationId, nameKana }: Attendee): string {
  return `${reservationId}${nameKana}`;
}

const AttendeeCursorSchema = createTextSchema({ maxLength: 500 })
  .regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/)
  .transform((cursor) => ({
    reservationId: cursor.slice(0, UUID_LENGTH),
    nameKana: cursor.slice(UUID_LENGTH),
  }));

const AttendeeFilterSchema = z
  .enum(['all', 'not_arrived', 'checked_in', 'with_question'])
  .openapi('AttendeeFilter');

export const AttendeeSearchSchema = z
  .object({
    term: createTextSchema({ maxLength: 254 }).optional(),
    filter: AttendeeFilterSchema.optional(),
    cursor: AttendeeCursorSchema.optional(),
  })
  .openapi('AttendeeSearch');
export type AttendeeSearch = z.infer<typeof AttendeeSearchSchema>;

const ScanIdSchema = z.uuid().describe('Unique per scan, and the same in each retry of that scan');

export const CheckInScanSchema = z
  .object({ token: ScannedTextSchema, scanId: ScanIdSchema })
  .openapi('CheckInScan');

export const ManualCheckInSchema = z
  .object({ reservationId: z.uuid(), scanId: ScanIdSchema })
  .openapi('ManualCheckIn');

const CheckInResultSchema = z
  .enum([
    'ok',
    'already_checked_in',
    'no_reservation',
    'code_expired',
    'fair_mismatch',
    'fair_not_active',
    'token_purpose_mismatch',
    'invalid_code',
  ])
  .openapi('CheckInResult');
export type CheckInResult = z.infer<typeof CheckInResultSchema>;

export const CheckInOutcomeSchema = z
  .object({
    result: CheckInResultSchema,
    attendee: z.union([AttendeeSchema, z.null()]),
    otherFair: FairSchema.pick({ format: true, date: true, venueName: true })
      .optional()
      .describe("The reservation's fair, if it is not the fair of the request"),
    tokenPurpose: TokenPurposeSchema.optional(),
  })
  .openapi('CheckInOutcome');
export type CheckInOutcome = z.infer<typeof CheckInOutcomeSchema>;
