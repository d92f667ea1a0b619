import { buildExhibit } from '../../../test/exhibitSamples';
import { PROFILE } from '../../../test/samples';
import { createEntries } from './exhibitorEntries';
import { filterEntries, listFacetValues, NO_FILTERS } from './filters';

const ENTRIES = createEntries(
  [
    buildExhibit('A-1', { company: { hasNoRelocation: true }, jobPostings: [{}] }),
    buildExhibit('A-2', {
      company: { name: '株式会社豊川精機', nameKana: 'トヨカワセイキ', industry: 'automotive' },
      jobPostings: [{ prefecture: 'mie' }, { jobType: 'sales', prefecture: 'gifu' }],
    }),
    buildExhibit('A-3', {
      company: { name: 'Bayside Cloud', nameKana: 'ベイサイド', industry: 'food', isLocal: false },
    }),
  ],
  PROFILE,
);
const SAVED_NOTES = new Map([['company-A-3', null]]);

function filterBooths(filters) {
  const entries = filterEntries(ENTRIES, { ...NO_FILTERS, ...filters }, SAVED_NOTES);
  return entries.map(({ boothNo }) => boothNo);
}

test('keeps every company without filters, also one without postings', () => {
  expect(filterBooths({})).toEqual(['A-1', 'A-2', 'A-3']);
});

test.each(['とよ', 'ﾄﾖ', 'トヨ', '豊川', ' せいき\u3000豊川 '])(
  'finds a company by the search text "%s"',
  (searchText) => {
    expect(filterBooths({ searchText })).toEqual(['A-2']);
  },
);

test('finds a Latin name in any case and width', () => {
  expect(filterBooths({ searchText: 'ＣＬＯＵＤ' })).toEqual(['A-3']);
});

test.each(['%', '_', '.*'])('treats %s as ordinary text', (searchText) => {
  expect(filterBooths({ searchText })).toEqual([]);
});

test.each([
  ['isSaved', ['A-3']],
  ['isLocal', ['A-1', 'A-2']],
  ['isMatch', ['A-1']],
  ['hasNoRelocation', ['A-1']],
])('the %s filter keeps %j', (toggle, expected) => {
  expect(filterBooths({ [toggle]: true })).toEqual(expected);
});

test('keeps a company with any selected value of a facet', () => {
  expect(filterBooths({ industry: ['automotive', 'food'] })).toEqual(['A-2', 'A-3']);
});

test('requires the job type and the prefecture in the same posting', () => {
  expect(filterBooths({ jobType: ['sales'], prefecture: ['gifu'] })).toEqual(['A-2']);
  expect(filterBooths({ jobType: ['sales'], prefecture: ['mie'] })).toEqual([]);
});

test('lists the present and the selected prefectures in JIS order', () => {
  const filters = { ...NO_FILTERS, prefecture: ['tokyo'] };

  expect(listFacetValues(ENTRIES, filters, 'prefecture')).toEqual([
    'tokyo',
    'gifu',
    'aichi',
    'mie',
  ]);
});
