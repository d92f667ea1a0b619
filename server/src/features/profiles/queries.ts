import { queryOptionalRow, queryRows, type Database } from '../../db/query.ts';
import { toSearchKey } from '../../text/normalize.ts';
import type { Profile } from './schemas.ts';

export function findProfile(database: Database, userId: string): Promise<Profile | undefined> {
  return queryOptionalRow<Profile>(
    database,
    `SELECT name, name_kana AS "nameKana", birth_year AS "birthYear", prefecture,
       current_job_type AS "currentJobType", years_experience AS "yearsExperience",
       desired_job_types AS "desiredJobTypes", desired_areas AS "desiredAreas", skills, education
     FROM profiles WHERE user_id = $1`,
    [userId],
  );
}

export async function upsertProfile(
  database: Database,
  userId: string,
  profile: Profile,
  now: Date,
): Promise<void> {
  await queryRows(
    database,
    `INSERT INTO profiles (user_id, name, name_kana, search_key, birth_year, prefecture,
       current_job_type, years_experience, desired_job_types, desired_areas, skills, education,
       updated_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)
     ON CONFLICT (user_id) DO UPDATE SET
       name = $2, name_kana = $3, search_key = $4, birth_year = $5, prefecture = $6,
       current_job_type = $7, years_experience = $8, desired_job_types = $9, desired_areas = $10,
       skills = $11, education = $12, updated_at = $13`,
    [
      userId,
      profile.name,
      profile.nameKana,
      `${toSearchKey(profile.name)} ${toSearchKey(profile.nameKana)}`,
      profile.birthYear,
      profile.prefecture,
      profile.currentJobType,
      profile.yearsExperience,
      profile.desiredJobTypes,
      profile.desiredAreas,
      profile.skills,
      profile.education,
      now,
    ],
  );
}
