import { z } from '@hono/zod-openapi';
import { queryRow } from '../../db/query.ts';
import type { Dependencies } from '../../dependencies.ts';
import { LanguageSchema, RoleSchema } from '../../enums.ts';
import { findProfile } from '../profiles/queries.ts';
import { ProfileSchema } from '../profiles/schemas.ts';
import { findInitialFairId } from './initialFair.ts';

export const UserSchema = z
  .object({
    id: z.uuid(),
    role: RoleSchema,
    email: z.string(),
    language: LanguageSchema,
    displayName: z.string().nullable(),
    companyId: z.uuid().nullable(),
    companyName: z.string().nullable(),
    profile: z.union([ProfileSchema, z.null()]),
    initialFairId: z
      .uuid()
      .nullable()
      .describe('The fair whose data a client can request before it has the list of fairs'),
  })
  .openapi('User');
export type User = z.infer<typeof UserSchema>;

export async function getUser(dependencies: Dependencies, userId: string): Promise<User> {
  const account = await queryRow<Omit<User, 'profile' | 'initialFairId'>>(
    dependencies.pool,
    `SELECT users.id, role, email, language, display_name AS "displayName",
       company_id AS "companyId", companies.name AS "companyName"
     FROM users LEFT JOIN companies ON companies.id = users.company_id
     WHERE users.id = $1`,
    [userId],
  );
  return {
    ...account,
    profile: (await findProfile(dependencies.pool, userId)) ?? null,
    initialFairId: await findInitialFairId(dependencies, account),
  };
}
