import { readFileSync } from 'node:fs';
import { z } from 'zod';
import {
  FairFormatSchema,
  IndustrySchema,
  JobTypeSchema,
  PrefectureSchema,
} from '../../src/enums.ts';
import { ProfileSchema } from '../../src/features/profiles/schemas.ts';

const JobPostingSchema = z.strictObject({
  title: z.string(),
  jobType: JobTypeSchema,
  prefecture: PrefectureSchema,
  location: z.string(),
  salaryMin: z.int().optional(),
  salaryMax: z.int().optional(),
  requirements: z.string(),
});

const CompanySchema = z.strictObject({
  name: z.string(),
  nameKana: z.string(),
  industry: IndustrySchema,
  hqPrefecture: PrefectureSchema,
  hqCity: z.string().optional(),
  employees: z.int(),
  summary: z.string(),
  foundedYear: z.int().optional(),
  localSiteCount: z.int().optional(),
  localEmployeePercent: z.int().optional(),
  hasNoRelocation: z.boolean().default(false),
  hasReturnSupport: z.boolean().default(false),
  localTies: z.string().optional(),
  boothNo: z.string(),
  jobPostings: z.array(JobPostingSchema),
});
export type SeedCompany = z.infer<typeof CompanySchema>;

const ProgramSchema = z.strictObject({
  venueName: z.string(),
  venueAddress: z.string(),
  seminars: z.array(z.strictObject({ title: z.string(), startTime: z.string(), room: z.string() })),
});

const AttendeeSchema = z.strictObject({
  email: z.email(),
  profile: ProfileSchema,
  question: z.string().optional(),
  isCheckedIn: z.boolean(),
  /** Present for an attendee who has met the test recruiter's company. */
  candidateStatus: z.string().optional(),
});
export type SeedAttendee = z.infer<typeof AttendeeSchema>;

function readJsonFile<Schema extends z.ZodType>(fileName: string, schema: Schema) {
  return schema.parse(JSON.parse(readFileSync(new URL(fileName, import.meta.url), 'utf8')));
}

export const COMPANIES = readJsonFile('companies.json', z.array(CompanySchema));
export const PROGRAMS = readJsonFile('programs.json', z.record(FairFormatSchema, ProgramSchema));
export const ATTENDEES = readJsonFile('attendees.json', z.array(AttendeeSchema));
