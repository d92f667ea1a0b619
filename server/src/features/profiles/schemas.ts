import { z } from '@hono/zod-openapi';
import { JobTypeSchema, PrefectureSchema } from '../../enums.ts';
import { convertHiraganaToKatakana } from '../../text/normalize.ts';
import { createNormalizedTextSchema, createTextSchema } from '../../text/schemas.ts';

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

const KANA_NAME = '[ぁ-ゖァ-ヺ][ぁ-ゖァ-ヺー・ ]*';
const LATIN_LETTERS = 'A-Za-zÀ-ÖØ-öø-ɏḀ-ỹ';
const LATIN_NAME = `[${LATIN_LETTERS}][${LATIN_LETTERS} .'’-]*`;

const NameSchema = createNormalizedTextSchema({ minLength: 1, maxLength: 60 }).overwrite((name) =>
  name.replace(/\s+/g, ' '),
);

function createSelectionSchema<Choice extends z.ZodEnum>(choice: Choice) {
  return z
    .array(choice)
    .min(1)
    .max(choice.options.length)
    .overwrite((values) => [...new Set(values)]);
}

export const ProfileInputSchema = z
  .object({
    name: NameSchema,
    nameKana: NameSchema.normalize('NFC')
      .regex(new RegExp(`^(${KANA_NAME}|${LATIN_NAME})$`), 'Must be kana or Latin letters')
      .overwrite(convertHiraganaToKatakana),
    birthYear: z.int(),
    prefecture: PrefectureSchema,
    currentJobType: JobTypeSchema,
    yearsExperience: z.int().min(0).max(70),
    desiredJobTypes: createSelectionSchema(JobTypeSchema),
    desiredAreas: createSelectionSchema(PrefectureSchema),
    skills: createTextSchema({ minLength: 1, maxLength: 1000 }),
    education: createTextSchema({ maxLength: 200 }).nullish(),
  })
  .openapi('ProfileInput');

/** The bounds of `birthYear`, which move with the clock and so cannot be part of the input. */
export const SeekerAgeSchema = z.object({
  age: z.int().min(15).max(90).describe('The current year in Japan minus birthYear'),
});
