import { z } from '@hono/zod-openapi';
import { QrTokenSchema, ScannedTextSchema, TokenPurposeSchema } from '../../tokens/qrToken.ts';
import { FairSchema } from '../fairs/schemas.ts';

const MAX_UNIT_COUNT = 500;

const InstantSchema = z.iso.datetime({ offset: true });
const GiftFairSchema = FairSchema.pick({ id: true, format: true, date: true });

const GiftBrandSchema = z.object({ id: z.uuid(), name: z.string() }).openapi('GiftBrand');
export type GiftBrand = z.infer<typeof GiftBrandSchema>;

/** One gift brand id per unit. */
const BrandIdsSchema = z.array(z.uuid().toLowerCase()).max(MAX_UNIT_COUNT);

/** Repeating a request with the same key returns the outcome of the first one. */
const IdempotencyKeySchema = z.uuid().toLowerCase();

export const GiftSelectionSchema = z.object({ brands: BrandIdsSchema }).openapi('GiftSelection');

export const ExitPreviewRequestSchema = z
  .object({ token: ScannedTextSchema })
  .openapi('ExitPreviewRequest');

export const ExitConfirmationSchema = z
  .object({ token: ScannedTextSchema, idempotencyKey: IdempotencyKeySchema })
  .openapi('ExitConfirmation');

export const ManualExitConfirmationSchema = z
  .object({ brands: BrandIdsSchema, idempotencyKey: IdempotencyKeySchema })
  .openapi('ManualExitConfirmation');

const RedemptionStatusSchema = z.enum(['pending', 'issued', 'failed']).openapi('RedemptionStatus');

/** `no_response`: the provider call is in progress, or the server stopped before it ended. */
const PendingReasonSchema = z
  .enum(['no_response', 'timeout', 'out_of_stock', 'provider_error'])
  .openapi('PendingReason');
export type PendingReason = z.infer<typeof PendingReasonSchema>;

/** A redemption as its seeker sees it. `codes` parallels `brands` once the status is `issued`. */
export const GiftRedemptionSchema = z
  .object({
    id: z.uuid(),
    fair: GiftFairSchema,
    units: z.int(),
    brands: z.array(GiftBrandSchema),
    codes: z.array(z.string()),
    status: RedemptionStatusSchema,
    createdAt: z.date(),
    issuedAt: z.date().nullable(),
  })
  .openapi('GiftRedemption');
export type GiftRedemption = z.infer<typeof GiftRedemptionSchema>;

/** An exit request as its seeker sees it. `outdated`: staff could not confirm its selection. */
const ExitRequestSchema = z
  .object({
    id: z.uuid(),
    brands: z.array(z.uuid()),
    status: z.enum(['open', 'outdated', 'confirmed']),
    confirmedAt: z.date().nullable(),
    redemption: z.union([GiftRedemptionSchema, z.null()]),
  })
  .openapi('ExitRequest');
export type ExitRequest = z.infer<typeof ExitRequestSchema>;

const GiftOptionsSchema = z.object({
  isCheckedIn: z.boolean(),
  balance: z.int(),
  giftUnitCount: z.int(),
  activeBrands: z.array(GiftBrandSchema),
});
export type GiftOptions = z.infer<typeof GiftOptionsSchema>;

/** `request` is the unconfirmed request if there is one, and otherwise the latest exit. */
export const ExitStateSchema = GiftOptionsSchema.extend({
  canEarnPoints: z.boolean(),
  request: z.union([ExitRequestSchema, z.null()]),
}).openapi('ExitState');
export type ExitState = z.infer<typeof ExitStateSchema>;

/** `qrToken` is the first exit code of an open request, so that showing it needs no other call. */
export const ExitStateWithTokenSchema = z
  .object({ ...ExitStateSchema.shape, qrToken: z.union([QrTokenSchema, z.null()]) })
  .openapi('ExitStateWithToken');
export type ExitStateWithToken = z.infer<typeof ExitStateWithTokenSchema>;

/** Both are null once the seeker has deleted the account. */
const SeekerNameSchema = z.object({ name: z.string().nullable(), nameKana: z.string().nullable() });

export const ManualExitPreviewSchema = GiftOptionsSchema.extend({
  ...SeekerNameSchema.shape,
  reservationNumber: z.string(),
  fair: GiftFairSchema,
  exitedAt: InstantSchema.nullable(),
}).openapi('ManualExitPreview');
export type ManualExitPreview = z.infer<typeof ManualExitPreviewSchema>;

/** An exit request as staff see it: without codes. */
export const StaffExitSchema = SeekerNameSchema.extend({
  id: z.uuid(),
  reservationNumber: z.string(),
  fair: GiftFairSchema,
  units: z.int(),
  brands: z.array(GiftBrandSchema),
  confirmedAt: z.date().nullable(),
  redemption: z
    .object({
      id: z.uuid(),
      status: RedemptionStatusSchema,
      pendingReason: z.union([PendingReasonSchema, z.null()]),
      outOfStockBrandName: z.string().nullable(),
      createdAt: InstantSchema,
    })
    .nullable(),
}).openapi('StaffExit');
export type StaffExit = z.infer<typeof StaffExitSchema>;

/** A preview answers `ready` where a confirmation answers `ok`. */
export const ExitResultSchema = z
  .union([
    z.object({
      result: z.enum(['ready', 'ok', 'already_used']),
      exit: StaffExitSchema,
    }),
    z.object({ result: z.literal('token_purpose_mismatch'), tokenPurpose: TokenPurposeSchema }),
    z.object({
      result: z.enum(['invalid_code', 'code_expired', 'not_checked_in', 'selection_outdated']),
    }),
  ])
  .openapi('ExitResult');
export type ExitResult = z.infer<typeof ExitResultSchema>;

export const GiftTotalsSchema = z
  .object({
    exitCount: z.int(),
    items: z.array(z.object({ brand: GiftBrandSchema, issuedCount: z.int() })),
  })
  .openapi('GiftTotals');
export type GiftTotals = z.infer<typeof GiftTotalsSchema>;
