import { expect } from 'vitest';
import { createSeeker } from '../../../test/fixtures/users.ts';
import {
  EXHIBIT_ROW,
  importRows,
  POSTING_ROW,
  SAMPLE_ROWS,
} from '../../../test/fixtures/workbook.ts';
import { test } from '../../../test/test.ts';
import type { TestServer } from '../../../test/testServer.ts';

const DELAYED_ROWS = {
  ...SAMPLE_ROWS,
  Exhibits: [{ ...EXHIBIT_ROW, 'Publish at': '2027/1/23 12:00' }],
};

async function listVisibleExhibits(server: TestServer) {
  const seeker = await createSeeker(server);
  const [fair] = (await seeker.api.get('/fairs')).body.items;
  return (await seeker.api.get(`/fairs/${fair.id}/exhibits`)).body.items;
}

test('hides a withdrawn exhibit', async ({ server }) => {
  await importRows(server, SAMPLE_ROWS);

  await importRows(server, { Exhibits: [{ ...EXHIBIT_ROW, Withdrawn: 'はい' }] });

  expect(await listVisibleExhibits(server)).toEqual([]);
});

test('hides a withdrawn posting', async ({ server }) => {
  await importRows(server, SAMPLE_ROWS);

  await importRows(server, { 'Job postings': [{ ...POSTING_ROW, Withdrawn: true }] });

  expect(await listVisibleExhibits(server)).toMatchObject([{ jobPostings: [] }]);
});

test('hides an exhibit until its publishing time', async ({ server }) => {
  await importRows(server, DELAYED_ROWS);

  expect(await listVisibleExhibits(server)).toEqual([]);
});

test('clearing the publishing time publishes the exhibit', async ({ server }) => {
  await importRows(server, DELAYED_ROWS);

  await importRows(server, { Exhibits: [{ ...EXHIBIT_ROW, 'Publish at': null }] });

  expect(await listVisibleExhibits(server)).toHaveLength(1);
});

test('refuses a maximum salary below the minimum', async ({ server }) => {
  const postings = [{ ...POSTING_ROW, 'Maximum salary': '300万' }];

  const { faults } = await importRows(server, { ...SAMPLE_ROWS, 'Job postings': postings });

  expect(faults).toMatchObject([{ header: 'Maximum salary', value: '300万' }]);
});
