import { expect } from 'vitest';
import { createCheckedInReservation, createReservation } from '../../../test/fixtures/fairs.ts';
import { createReception } from '../../../test/fixtures/reception.ts';
import { createSeeker } from '../../../test/fixtures/users.ts';
import { sendDuringUpdate } from '../../../test/locks.ts';
import { test } from '../../../test/test.ts';
import type { TestServer } from '../../../test/testServer.ts';

/** Creates a fair with Haruka Mizuno (reserved) and 髙橋 蓮 (checked in, with a question). */
async function createLookup(server: TestServer) {
  const reception = await createReception(server, { reservation: { number: 'AAA-AAA' } });
  const { fair, staff } = reception;
  const seeker = await createSeeker(
    server,
    { name: '髙橋 蓮', nameKana: 'タカハシ レン' },
    { email: 'ren@example.test' },
  );
  await createCheckedInReservation(server, seeker, fair, {
    number: '7K4-M92',
    note: 'Is there a cloakroom?',
  });
  const searchAttendees = (body: object) =>
    staff.api.post(`/fairs/${fair.id}/attendees/search`, body);

  async function findNames(body: object): Promise<string[]> {
    return (await searchAttendees(body)).body.items.map(({ name }: { name: string }) => name);
  }
  return { ...reception, searchAttendees, findNames };
}

const termsByKind = {
  name: ['髙橋', '髙橋蓮', '髙橋　蓮'],
  kana: ['タカハシ', 'たかはし れん', 'ﾀｶﾊｼ', 'れん'],
  'e-mail address': ['ren@example.test', ' REN@', 'ｒｅｎ＠ｅｘａｍｐｌｅ'],
  'reservation number': ['7K4-M92', '7k4m92', '７ｋ４ーｍ９２', '7K4 − M92', '7K4'],
};
for (const [kind, terms] of Object.entries(termsByKind)) {
  test(`finds an attendee by ${kind}, however it is typed`, async ({ server }) => {
    const { findNames } = await createLookup(server);

    for (const term of terms) expect(await findNames({ term }), term).toEqual(['髙橋 蓮']);
  });
}

test('treats %, _ and - as ordinary characters', async ({ server }) => {
  const { findNames } = await createLookup(server);

  for (const term of ['%', '_', '-']) expect(await findNames({ term }), term).toEqual([]);
});

test("does not match a name's characters in another order", async ({ server }) => {
  const { findNames } = await createLookup(server);

  expect(await findNames({ term: '橋髙' })).toEqual([]);
});

test('lists an attendee once when the name and the address both match', async ({ server }) => {
  const { fair, findNames } = await createLookup(server);
  const seeker = await createSeeker(server, { name: 'Yui Kondo' }, { email: 'kondo@example.test' });
  await createReservation(server, seeker, fair);

  expect(await findNames({ term: 'kondo' })).toEqual(['Yui Kondo']);
});

test('does not search other profile fields', async ({ server }) => {
  const { findNames } = await createLookup(server);

  expect(await findNames({ term: 'Process audits' })).toEqual([]);
});

test('returns no e-mail address and no other profile field', async ({ server }) => {
  const { searchAttendees } = await createLookup(server);

  const { body } = await searchAttendees({});

  expect(Object.keys(body.items[0]).sort().join()).toBe(
    'checkedInAt,exitedAt,name,nameKana,note,number,reservationId,status',
  );
});

const namesByFilter = {
  all: ['髙橋 蓮', 'Haruka Mizuno'],
  not_arrived: ['Haruka Mizuno'],
  checked_in: ['髙橋 蓮'],
  with_question: ['髙橋 蓮'],
};
for (const [filter, expectedNames] of Object.entries(namesByFilter)) {
  test(`applies the filter ${filter}`, async ({ server }) => {
    const { findNames } = await createLookup(server);

    expect(await findNames({ filter })).toEqual(expectedNames);
  });
}

test("leaves out another fair's attendees", async ({ server }) => {
  const { findNames } = await createLookup(server);
  await createReception(server);

  expect(await findNames({ term: 'mizuno' })).toHaveLength(1);
});

test('lists a cancelled reservation only as the match of a term', async ({ server }) => {
  const { fair, findNames } = await createLookup(server);
  const seeker = await createSeeker(server, { name: 'Yui Kondo' });
  await createReservation(server, seeker, fair, { status: 'cancelled' });

  expect(await findNames({})).not.toContain('Yui Kondo');
  expect(await findNames({ term: 'kondo' })).toEqual(['Yui Kondo']);
});

test('pages through attendees with equal kana without a gap or a repeat', async ({ server }) => {
  const { fair, searchAttendees } = await createLookup(server);
  for (let index = 0; index < 58; index += 1) {
    await createReservation(server, await createSeeker(server), fair);
  }

  const firstPage = (await searchAttendees({})).body;
  const lastPage = (await searchAttendees({ cursor: firstPage.nextCursor })).body;

  const ids = [...firstPage.items, ...lastPage.items].map(({ reservationId }) => reservationId);
  expect([ids.length, new Set(ids).size, lastPage.nextCursor]).toEqual([60, 60, null]);
});

test('lists the matches of a term in kana order', async ({ server }) => {
  const { fair, findNames } = await createLookup(server);
  const seeker = await createSeeker(server, { name: '髙橋 颯', nameKana: 'タカハシ ソウ' });
  await createReservation(server, seeker, fair);

  expect(await findNames({ term: '髙橋' })).toEqual(['髙橋 颯', '髙橋 蓮']);
});

test('pages through attendees that match twice without a gap or a repeat', async ({ server }) => {
  const { fair, searchAttendees } = await createLookup(server);
  for (let index = 0; index < 60; index += 1) {
    const email = `kondo${index}@example.test`;
    const seeker = await createSeeker(server, { name: `Kondo ${59 - index}` }, { email });
    await createReservation(server, seeker, fair);
  }

  const firstPage = (await searchAttendees({ term: 'kondo' })).body;
  const lastPage = (await searchAttendees({ term: 'kondo', cursor: firstPage.nextCursor })).body;

  const ids = [...firstPage.items, ...lastPage.items].map(({ reservationId }) => reservationId);
  expect([ids.length, new Set(ids).size, lastPage.nextCursor]).toEqual([60, 60, null]);
});

test('finds a renamed attendee by the new name only', async ({ server }) => {
  const { seeker, findNames } = await createLookup(server);

  await seeker.api.put('/me/profile', { ...seeker.profile, name: 'Haruka Aoki' });

  expect(await findNames({ term: 'aoki' })).toEqual(['Haruka Aoki']);
  expect(await findNames({ term: 'mizuno' })).toEqual([]);
});

test('moves a renamed attendee to the page of the new kana name', async ({ server }) => {
  const { fair, seeker, findNames } = await createLookup(server);
  for (let index = 0; index < 50; index += 1) {
    await createReservation(server, await createSeeker(server, { nameKana: 'サトウ' }), fair);
  }

  await seeker.api.put('/me/profile', { ...seeker.profile, name: '青木', nameKana: 'アオキ' });

  expect((await findNames({}))[0]).toBe('青木');
});

test('finds a reservation by a name that changed while it was made', async ({ server }) => {
  const { fair, findNames } = await createLookup(server);
  const seeker = await createSeeker(server, { name: 'Yui Kondo' });

  await sendDuringUpdate(
    server,
    "UPDATE profiles SET name = 'Yui Aoki', search_key = 'yuiaoki' WHERE name = 'Yui Kondo'",
    () => seeker.api.put(`/fairs/${fair.id}/reservation`, {}),
  );

  expect(await findNames({ term: 'aoki' })).toEqual(['Yui Aoki']);
});

test('finds a name that normalization makes longer than a key', async ({ server }) => {
  const { seeker, findNames } = await createLookup(server);
  const name = '㌖'.repeat(60);

  await seeker.api.put('/me/profile', { ...seeker.profile, name });

  expect(await findNames({ term: 'キロメートル' })).toEqual([name]);
});

test('refuses a NUL in the term and a malformed cursor', async ({ server }) => {
  const { searchAttendees } = await createLookup(server);

  for (const body of [{ term: '\0' }, { cursor: 'first' }]) {
    expect((await searchAttendees(body)).body.code).toBe('validation_failed');
  }
});
