import { z } from '@hono/zod-openapi';
import { normalizeWidth } from './normalize.ts';

interface TextLimits {
  minLength?: number;
  maxLength: number;
}

function limitText(schema: z.ZodString, { minLength = 0, maxLength }: TextLimits) {
  return schema
    .trim()
    .min(minLength)
    .refine((value) => value.isWellFormed() && !value.includes('\0'), {
      error: 'Must not contain NUL or a lone surrogate',
    })
    .refine((value) => [...value].length <= maxLength, {
      error: `Must have at most ${maxLength} code points`,
    })
    .openapi({ maxLength });
}

/** Free text, stored as typed apart from surrounding white space. Limits count code points. */
export function createTextSchema(limits: TextLimits) {
  return limitText(z.string(), limits);
}

/** A short value such as a name or a search term, with its character width normalized. */
export function createNormalizedTextSchema(limits: TextLimits) {
  return limitText(z.string().overwrite(normalizeWidth), limits);
}

// Unlike zod's pattern, this accepts the consecutive dots of older Japanese mobile addresses.
const EMAIL_PATTERN = /^[a-z0-9.!#$%&'*+/=?^_`{|}~-]+@[a-z0-9-]+(\.[a-z0-9-]+)+$/;

export const EmailSchema = createNormalizedTextSchema({ maxLength: 254 })
  .toLowerCase()
  .regex(EMAIL_PATTERN, 'Must be an e-mail address');
