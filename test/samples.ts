import type { Schemas } from '../src/api/types';

export const PROFILE: Schemas['Profile'] = {
  name: 'Haruka Mizuno',
  nameKana: 'ミズノ ハルカ',
  birthYear: 1995,
  prefecture: 'aichi',
  currentJobType: 'quality_control',
  yearsExperience: 6,
  desiredJobTypes: ['mechanical_engineering'],
  desiredAreas: ['aichi', 'gifu'],
  skills: 'Process audits, 3D CAD',
  education: null,
};

export const SEEKER: Schemas['User'] = {
  id: 'seeker-1',
  role: 'seeker',
  email: 'haruka@example.com',
  language: 'en',
  displayName: null,
  companyId: null,
  companyName: null,
  profile: PROFILE,
  initialFairId: 'fair-1',
};

export const STAFF: Schemas['User'] = {
  ...SEEKER,
  id: 'staff-1',
  role: 'staff',
  email: 'suzuki@example.com',
  displayName: 'Suzuki',
  profile: null,
};

export const RECRUITER: Schemas['User'] = {
  ...STAFF,
  id: 'recruiter-1',
  role: 'recruiter',
  email: 'kato@example.com',
  displayName: 'Kato, HR',
  companyId: 'company-1',
  companyName: 'Kisogawa Precision',
};

export const RESERVATION: Schemas['Reservation'] = {
  id: 'reservation-1',
  number: '7K4-M92',
  note: null,
  status: 'reserved',
  checkedInAt: null,
  exitedAt: null,
};

/** A general fair on the date of `SERVER_TIME`. */
export const FAIR: Schemas['Fair'] = {
  id: 'fair-1',
  format: 'general',
  date: '2027-01-23',
  openAt: '11:00',
  closeAt: '17:00',
  venueName: 'Sakae Event Hall, 7F',
  venueAddress: '3-1-8 Sakae, Naka-ku, Nagoya',
  exhibitorPublishFrom: '2027-01-09',
  status: 'scheduled',
  seminars: [],
  exhibitorCount: 0,
  reservation: null,
  pointBalance: 0,
  isReservable: true,
  isCurrent: true,
};
