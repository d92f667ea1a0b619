import { buildExhibit, JOB_POSTING } from '../../../test/exhibitSamples';
import { PROFILE } from '../../../test/samples';
import { createEntries, isMatchingPosting, isNewExhibit, sortEntries } from './exhibitorEntries';

function sortBooths(exhibits, order) {
  return sortEntries(createEntries(exhibits, PROFILE), order).map(({ boothNo }) => boothNo);
}

test.each([
  ['mechanical_engineering', 'gifu', true],
  ['mechanical_engineering', 'mie', false],
  ['sales', 'aichi', false],
])('a posting for %s in %s matches the profile: %s', (jobType, prefecture, expected) => {
  expect(isMatchingPosting({ ...JOB_POSTING, jobType, prefecture }, PROFILE)).toBe(expected);
});

test('an exhibit is new until exactly three days after its publication', () => {
  const exhibit = buildExhibit('A-1', { publishedAt: '2027-01-20T11:00:00+09:00' });

  expect(isNewExhibit(exhibit, Date.parse('2027-01-23T10:59:59+09:00'))).toBe(true);
  expect(isNewExhibit(exhibit, Date.parse('2027-01-23T11:00:00+09:00'))).toBe(false);
});

test('the booth order compares digits as numbers, whatever their width, case or padding', () => {
  const exhibits = ['B-1', 'A-10', 'a-03', 'Ａ－２', '12', 'A9', '7'].map((boothNo) =>
    buildExhibit(boothNo),
  );

  expect(sortBooths(exhibits, 'booth')).toEqual(['7', '12', 'Ａ－２', 'a-03', 'A9', 'A-10', 'B-1']);
});

test('the match order ranks matches, then the desired job type, then a local head office', () => {
  const exhibits = [
    buildExhibit('A-1', { company: { isLocal: false } }),
    buildExhibit('A-2'),
    buildExhibit('A-3', { jobPostings: [{ prefecture: 'mie' }] }),
    buildExhibit('A-4', { jobPostings: [{}] }),
    buildExhibit('A-5', { jobPostings: [{}, { prefecture: 'gifu' }] }),
  ];

  expect(sortBooths(exhibits, 'match')).toEqual(['A-5', 'A-4', 'A-3', 'A-2', 'A-1']);
});

test('the newest order breaks ties by booth', () => {
  const exhibits = [
    buildExhibit('A-10'),
    buildExhibit('A-2'),
    buildExhibit('B-1', { publishedAt: '2027-01-22T00:00:00Z' }),
  ];

  expect(sortBooths(exhibits, 'newest')).toEqual(['B-1', 'A-2', 'A-10']);
});
