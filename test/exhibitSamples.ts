import type { Schemas } from '../src/api/types';

const COMPANY: Schemas['Company'] = {
  id: 'company-1',
  name: 'Kisogawa Precision',
  nameKana: 'キソガワセイミツ',
  industry: 'manufacturing',
  hqPrefecture: 'aichi',
  hqCity: null,
  employees: 320,
  summary: 'Machines bearing parts.',
  isLocal: true,
  foundedYear: null,
  localSiteCount: null,
  localEmployeePercent: null,
  hasNoRelocation: false,
  hasReturnSupport: false,
  localTies: null,
};

/** A posting that matches the sample `PROFILE`. */
export const JOB_POSTING: Schemas['JobPosting'] = {
  id: 'posting-1',
  title: 'Production engineer',
  jobType: 'mechanical_engineering',
  prefecture: 'aichi',
  location: 'Ichinomiya',
  salaryMin: 4_400_000,
  salaryMax: 6_200_000,
  requirements: 'Three years in process design.',
  updatedAt: '2027-01-12T01:00:00Z',
};

interface ExhibitValues extends Partial<Omit<Schemas['Exhibit'], 'company' | 'jobPostings'>> {
  company?: Partial<Schemas['Company']>;
  jobPostings?: Partial<Schemas['JobPosting']>[];
}

/** Builds an exhibit whose company has the id `company-<boothNo>`. */
export function buildExhibit(
  boothNo: string,
  { company, jobPostings = [], ...values }: ExhibitValues = {},
): Schemas['Exhibit'] {
  return {
    id: `exhibit-${boothNo}`,
    boothNo,
    publishedAt: '2027-01-09T00:00:00+09:00',
    isMet: false,
    company: { ...COMPANY, id: `company-${boothNo}`, ...company },
    jobPostings: jobPostings.map((posting, index) => ({
      ...JOB_POSTING,
      id: `posting-${boothNo}-${index}`,
      ...posting,
    })),
    ...values,
  };
}
