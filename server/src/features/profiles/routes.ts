import { createRoute } from '@hono/zod-openapi';
import { runTransaction } from '../../db/query.ts';
import type { Dependencies } from '../../dependencies.ts';
import { allowRoles } from '../../http/access.ts';
import { describeJsonBody, describeJsonResponse } from '../../http/contract.ts';
import { ApiError } from '../../http/errors.ts';
import type { HttpApp } from '../../http/httpApp.ts';
import { getJapanDate } from '../../time/japanTime.ts';
import { getUser, UserSchema } from '../accounts/currentUser.ts';
import { lockUserReservations } from '../reservations/queries.ts';
import { upsertProfile } from './queries.ts';
import { ProfileInputSchema, SeekerAgeSchema } from './schemas.ts';

function validateBirthYear(birthYear: number, now: Date): void {
  const age = Number(getJapanDate(now).slice(0, 4)) - birthYear;
  if (SeekerAgeSchema.safeParse({ age }).success) return;

  const { minValue, maxValue } = SeekerAgeSchema.shape.age;
  throw new ApiError('validation_failed', 'Invalid request json', [
    { field: 'birthYear', message: `Must give an age from ${minValue} to ${maxValue}, not ${age}` },
  ]);
}

export function registerProfileRoutes(app: HttpApp, dependencies: Dependencies): void {
  const { pool, clock } = dependencies;
  app.openAPIRegistry.register('SeekerAge', SeekerAgeSchema);

  app.openapi(
    createRoute({
      method: 'put',
      path: '/me/profile',
      summary: "Create or replace the seeker's profile",
      ...allowRoles(dependencies, ['seeker']),
      request: { body: describeJsonBody(ProfileInputSchema) },
      responses: describeJsonResponse(UserSchema),
    }),
    async (context) => {
      const userId = context.var.user.id;
      const input = context.req.valid('json');
      const now = clock.now();
      validateBirthYear(input.birthYear, now);
      const profile = { ...input, education: input.education || null };
      await runTransaction(pool, async (transaction) => {
        // A trigger copies a new name to the reservations, which come first in the lock order.
        await lockUserReservations(transaction, userId);
        await upsertProfile(transaction, userId, profile, now);
      });
      return context.json(await getUser(dependencies, userId), 200);
    },
  );
}
