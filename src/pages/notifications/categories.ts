import { ENUM_VALUES } from '../../api/constraints';
import type { Schemas } from '../../api/types';

export const CATEGORIES_BY_ROLE: Record<Schemas['Role'], readonly Schemas['PushCategory'][]> = {
  seeker: ENUM_VALUES.PushCategory,
  recruiter: ['announcements', 'messages'],
  staff: ['announcements'],
};
