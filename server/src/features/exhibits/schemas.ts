import { z } from '@hono/zod-openapi';
import { IndustrySchema, JobTypeSchema, PrefectureSchema } from '../../enums.ts';
import { createTextSchema } from '../../text/schemas.ts';

const CompanySchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    nameKana: z.string(),
    industry: IndustrySchema,
    hqPrefecture: PrefectureSchema,
    hqCity: z.string().nullable(),
    employees: z.int(),
    summary: z.string(),
    isLocal: z.boolean().describe('Whether the head office is in the region'),
    foundedYear: z.int().nullable(),
    localSiteCount: z.int().nullable(),
    localEmployeePercent: z.int().nullable(),
    hasNoRelocation: z.boolean(),
    hasReturnSupport: z.boolean(),
    localTies: z.string().nullable(),
  })
  .openapi('Company');

const JobPostingSchema = z
  .object({
    id: z.uuid(),
    title: z.string(),
    jobType: JobTypeSchema,
    prefecture: PrefectureSchema,
    location: z.string(),
    salaryMin: z.int().nullable().describe('Annual yen'),
    salaryMax: z.int().nullable().describe('Annual yen'),
    requirements: z.string(),
    updatedAt: z.iso.datetime({ offset: true }),
  })
  .openapi('JobPosting');

export const CompanyDetailSchema = z
  .object({ company: CompanySchema, jobPostings: z.array(JobPostingSchema) })
  .openapi('CompanyDetail');
export type CompanyDetail = z.infer<typeof CompanyDetailSchema>;

export const ExhibitSchema = z
  .object({
    id: z.uuid(),
    boothNo: z.string(),
    publishedAt: z.iso
      .datetime({ offset: true })
      .describe("When the exhibit became visible, so never before the fair's publishing window"),
    isMet: z.boolean().describe('Whether the seeker had an interview at this exhibit'),
    ...CompanyDetailSchema.shape,
  })
  .openapi('Exhibit');
export type Exhibit = z.infer<typeof ExhibitSchema>;

export const SavedCompanySchema = z
  .object({ companyId: z.uuid(), note: z.string().nullable() })
  .openapi('SavedCompany');
export type SavedCompany = z.infer<typeof SavedCompanySchema>;

export const SavedCompanyInputSchema = z
  .object({
    note: createTextSchema({ maxLength: 500 })
      .optional()
      .describe('An absent note keeps the stored one, and an empty note removes it'),
  })
  .openapi('SavedCompanyInput');

export const CompanyParamsSchema = z.object({ companyId: z.uuid() });
