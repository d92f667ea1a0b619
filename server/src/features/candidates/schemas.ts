import { z } from '@hono/zod-openapi';
import { createPageSchema, TimeCursorSchema } from '../../http/pagination.ts';
import { createTextSchema } from '../../text/schemas.ts';
import { ExhibitFairSchema } from '../interviews/schemas.ts';
import { ProfileSchema } from '../profiles/schemas.ts';

const CandidateStatusSchema = z
  .enum(['new', 'shortlisted', 'contacted', 'declined'])
  .openapi('CandidateStatus');
export type CandidateStatus = z.infer<typeof CandidateStatusSchema>;

/** An exhibit as the company's own recruiters see it, visible to seekers or not. */
export const CompanyExhibitSchema = z
  .object({
    fair: ExhibitFairSchema,
    boothNo: z.string(),
    isVisible: z.boolean(),
    candidateCount: z.int(),
    latestInterview: z
      .object({ id: z.uuid(), createdAt: z.iso.datetime({ offset: true }) })
      .nullable(),
  })
  .openapi('CompanyExhibit');
export type CompanyExhibit = z.infer<typeof CompanyExhibitSchema>;

/** An interview as the company sees it, without the seeker's user id or e-mail address. */
export const CandidateSchema = z
  .object({
    interviewId: z.uuid(),
    fair: ExhibitFairSchema,
    profileSnapshot: ProfileSchema,
    status: CandidateStatusSchema,
    note: z.string(),
    conversationId: z.uuid(),
    createdAt: z.date(),
  })
  .openapi('Candidate');
export type Candidate = z.infer<typeof CandidateSchema>;

const StatusCountsSchema = z
  .object({ new: z.int(), shortlisted: z.int(), contacted: z.int(), declined: z.int() })
  .openapi('CandidateStatusCounts');
export type StatusCounts = z.infer<typeof StatusCountsSchema>;

export const CandidatePageSchema = createPageSchema(CandidateSchema)
  .extend({ statusCounts: StatusCountsSchema })
  .openapi('CandidatePage');
export type CandidatePage = z.infer<typeof CandidatePageSchema>;

export const CandidateQuerySchema = z.object({
  search: createTextSchema({ maxLength: 1000 }).optional(),
  status: CandidateStatusSchema.optional(),
  cursor: TimeCursorSchema.optional(),
});
export type CandidateQuery = z.infer<typeof CandidateQuerySchema>;

export const CandidateParamsSchema = z.object({ interviewId: z.uuid() });

export const CandidateStatusInputSchema = z
  .object({ status: CandidateStatusSchema })
  .openapi('CandidateStatusInput');

const NoteSchema = createTextSchema({ maxLength: 1000 });

/** `previousNote` is the note that the recruiter last saw. An empty `note` removes the note. */
export const CandidateNoteInputSchema = z
  .object({ note: NoteSchema, previousNote: NoteSchema })
  .openapi('CandidateNoteInput');
export type CandidateNoteInput = z.infer<typeof CandidateNoteInputSchema>;
