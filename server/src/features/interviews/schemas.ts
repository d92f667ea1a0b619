import { z } from '@hono/zod-openapi';
import { ScannedTextSchema, TokenPurposeSchema } from '../../tokens/qrToken.ts';
import { FairSchema } from '../fairs/schemas.ts';
import { ProfileSchema } from '../profiles/schemas.ts';

export const BoothScanSchema = z.object({ token: ScannedTextSchema }).openapi('BoothScan');

export const ExhibitFairSchema = FairSchema.pick({
  id: true,
  format: true,
  date: true,
  status: true,
  venueName: true,
}).openapi('ExhibitFair');

const BoothSchema = z
  .object({
    companyId: z.uuid(),
    companyName: z.string(),
    boothNo: z.string(),
    fair: ExhibitFairSchema,
  })
  .openapi('Booth');
export type Booth = z.infer<typeof BoothSchema>;

const BoothScanRefusalSchema = z.union([
  z.object({
    result: z.enum(['invalid_code', 'code_expired', 'exhibit_not_visible', 'fair_not_active']),
  }),
  z.object({ result: z.literal('token_purpose_mismatch'), purpose: TokenPurposeSchema }),
  z.object({
    result: z.enum(['not_checked_in', 'fair_mismatch']),
    booth: BoothSchema,
    hasReservation: z.boolean(),
  }),
]);
export type BoothScanRefusal = z.infer<typeof BoothScanRefusalSchema>;

const InterviewConsentSchema = z
  .object({
    result: z.literal('ok'),
    booth: BoothSchema,
    profile: ProfileSchema,
    /** The company has messages under an alias, which the snapshot's name will replace. */
    revealsEarlierMessages: z.boolean(),
    unblocksCompany: z.boolean(),
  })
  .openapi('InterviewConsent');

const ReceiptFieldsSchema = z.object({
  booth: BoothSchema,
  conversationId: z.uuid(),
  balance: z.int(),
});

const RepeatedInterviewSchema = ReceiptFieldsSchema.extend({
  result: z.literal('already_interviewed'),
});

export const InterviewPreviewSchema = z
  .union([InterviewConsentSchema, RepeatedInterviewSchema, BoothScanRefusalSchema])
  .openapi('InterviewPreview');
export type InterviewPreview = z.infer<typeof InterviewPreviewSchema>;

const InterviewReceiptSchema = ReceiptFieldsSchema.extend({
  result: z.enum(['ok', 'already_interviewed']),
}).openapi('InterviewReceipt');

export const InterviewResultSchema = z
  .union([InterviewReceiptSchema, BoothScanRefusalSchema])
  .openapi('InterviewResult');
export type InterviewResult = z.infer<typeof InterviewResultSchema>;

/** An interview as its seeker sees it, without the company's status and note. */
export const InterviewSchema = z
  .object({
    id: z.uuid(),
    booth: BoothSchema,
    profileSnapshot: ProfileSchema,
    conversationId: z.uuid(),
    createdAt: z.date(),
  })
  .openapi('Interview');
export type Interview = z.infer<typeof InterviewSchema>;
