import { z } from '@hono/zod-openapi';

/** The 47 prefectures in JIS X 0401 order. */
// prettier-ignore
export const PrefectureSchema = z.enum([
  'hokkaido', 'aomori', 'iwate', 'miyagi', 'akita', 'yamagata', 'fukushima', 'ibaraki', 'tochigi',
  'gunma', 'saitama', 'chiba', 'tokyo', 'kanagawa', 'niigata', 'toyama', 'ishikawa', 'fukui',
  'yamanashi', 'nagano', 'gifu', 'shizuoka', 'aichi', 'mie', 'shiga', 'kyoto', 'osaka', 'hyogo',
  'nara', 'wakayama', 'tottori', 'shimane', 'okayama', 'hiroshima', 'yamaguchi', 'tokushima',
  'kagawa', 'ehime', 'kochi', 'fukuoka', 'saga', 'nagasaki', 'kumamoto', 'oita', 'miyazaki',
  'kagoshima', 'okinawa',
]).openapi('Prefecture');
export type Prefecture = z.infer<typeof PrefectureSchema>;

export const IndustrySchema = z
  .enum([
    'manufacturing',
    'automotive',
    'electronics',
    'chemicals',
    'food',
    'it_services',
    'construction',
    'logistics',
    'trading',
    'retail',
    'finance',
    'real_estate',
    'healthcare',
    'energy',
    'hospitality',
    'education',
    'agriculture',
    'services',
    'public_sector',
    'other',
  ])
  .openapi('Industry');
export type Industry = z.infer<typeof IndustrySchema>;

export const JobTypeSchema = z
  .enum([
    'sales',
    'office_administration',
    'accounting',
    'human_resources',
    'marketing',
    'customer_service',
    'mechanical_engineering',
    'electrical_engineering',
    'software_engineering',
    'it_infrastructure',
    'research',
    'production_planning',
    'quality_control',
    'machine_maintenance',
    'factory_operations',
    'construction_management',
    'logistics',
    'healthcare',
    'design',
    'other',
  ])
  .openapi('JobType');
export type JobType = z.infer<typeof JobTypeSchema>;

export const RoleSchema = z.enum(['seeker', 'staff', 'recruiter']).openapi('Role');
export type Role = z.infer<typeof RoleSchema>;

export const LanguageSchema = z.enum(['ja', 'en']).openapi('Language');
export type Language = z.infer<typeof LanguageSchema>;

export const FairFormatSchema = z.enum(['general', 'engineer']).openapi('FairFormat');
export type FairFormat = z.infer<typeof FairFormatSchema>;

export const FairStatusSchema = z
  .enum(['scheduled', 'open', 'closed', 'cancelled'])
  .openapi('FairStatus');
export type FairStatus = z.infer<typeof FairStatusSchema>;

export const ReservationStatusSchema = z
  .enum(['reserved', 'checked_in', 'cancelled'])
  .openapi('ReservationStatus');
export type ReservationStatus = z.infer<typeof ReservationStatusSchema>;
