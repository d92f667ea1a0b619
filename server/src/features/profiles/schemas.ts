import { z } from '@hono/zod-openapi';
import { JobTypeSchema, PrefectureSchema } from '../../enums.ts';

/** A stored profile, which is also the content of an interview's snapshot. */
export const ProfileSchema = z
  .object({
    name: z.string(),
    nameKana: z.string(),
    birthYear: z.int(),
    prefecture: PrefectureSchema,
    currentJobType: JobTypeSchema,
    yearsExperience: z.int(),
    desiredJobTypes: z.array(JobTypeSchema),
    desiredAreas: z.array(PrefectureSchema),
    skills: z.string(),
    education: z.string().nullable(),
  })
  .openapi('Profile');
export type Profile = z.infer<typeof ProfileSchema>;
