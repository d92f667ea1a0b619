import { base32nopad } from '@scure/base';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createDevConfig } from '../../dev/config.ts';
import { TestClock } from '../../test/testClock.ts';
import { issueQrToken, TokenPurposeSchema, verifyQrToken } from './qrToken.ts';

const ID = '0b9e6c1a-54f3-4d2e-9a77-3c8f1e2d4b60';
const BASE32_CHARACTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ234567'];
const PROPERTY_OPTIONS = { seed: 20270123, numRuns: 2000 };
const purposes = fc.constantFrom(...TokenPurposeSchema.options);

function createDependencies(environment = {}) {
  return { config: createDevConfig(environment), clock: new TestClock() };
}

test('verifies to the purpose and the id that were issued', () => {
  const dependencies = createDependencies();
  const property = fc.property(purposes, fc.uuid(), (purpose, id) => {
    const { token } = issueQrToken(dependencies, purpose, id);
    expect(verifyQrToken(dependencies, token)).toEqual({ purpose, id, isExpired: false });
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('verifies no token with replaced, inserted or removed characters', () => {
  const dependencies = createDependencies();
  const edits = fc.record({
    index: fc.nat(60),
    removedCount: fc.nat(1),
    insertedCharacters: fc.array(fc.constantFrom(...BASE32_CHARACTERS), { maxLength: 1 }),
  });
  const editLists = fc.array(edits, { minLength: 1, maxLength: 4 });
  const property = fc.property(purposes, fc.uuid(), editLists, (purpose, id, editList) => {
    const { token } = issueQrToken(dependencies, purpose, id);
    const characters = [...token];
    for (const { index, removedCount, insertedCharacters } of editList) {
      characters.splice(index, removedCount, ...insertedCharacters);
    }
    fc.pre(characters.join('') !== token);
    expect(verifyQrToken(dependencies, characters.join(''))).toBeUndefined();
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('verifies none of the 1,860 tokens that differ in one character', () => {
  const dependencies = createDependencies();
  const { token } = issueQrToken(dependencies, 'check_in', ID);

  const candidates = [...token].flatMap((_character, index) =>
    BASE32_CHARACTERS.map((other) => token.slice(0, index) + other + token.slice(index + 1)),
  );

  const verifiedTokens = candidates.filter((candidate) => verifyQrToken(dependencies, candidate));
  expect(new Set(verifiedTokens)).toEqual(new Set([token]));
});

test('returns undefined for arbitrary text instead of throwing', () => {
  const dependencies = createDependencies();
  const property = fc.property(fc.string({ unit: 'binary', maxLength: 80 }), (text) => {
    expect(verifyQrToken(dependencies, text)).toBeUndefined();
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('rejects a token that was signed with another secret', () => {
  const otherServer = createDependencies({ HMAC_SECRET: 'x'.repeat(32) });
  const { token } = issueQrToken(otherServer, 'check_in', ID);

  expect(verifyQrToken(createDependencies(), token)).toBeUndefined();
});

test('accepts a pasted token with full-width characters and spaces', () => {
  const dependencies = createDependencies();
  const { token } = issueQrToken(dependencies, 'check_in', ID);
  const fullWidthCharacters = [...token].map((character) =>
    String.fromCharCode(character.charCodeAt(0) + 0xfee0),
  );

  expect(verifyQrToken(dependencies, fullWidthCharacters.join('　'))?.id).toBe(ID);
});

test('carries a signature of at least 128 bits after its 21 bytes of payload', () => {
  const { token } = issueQrToken(createDependencies(), 'exit', ID);

  expect(base32nopad.decode(token).subarray(21).length * 8).toBeGreaterThanOrEqual(128);
});

test('fits the 61 alphanumeric characters of QR version 3 at level M', () => {
  expect(issueQrToken(createDependencies(), 'exit', ID).token).toMatch(/^[A-Z2-7]{1,61}$/);
});

test.for([
  { purpose: 'check_in', lifetimeSeconds: 90 },
  { purpose: 'booth', lifetimeSeconds: 600 },
  { purpose: 'exit', lifetimeSeconds: 600 },
] as const)('expires $purpose after $lifetimeSeconds seconds', ({ purpose, lifetimeSeconds }) => {
  const dependencies = createDependencies();
  const { token, expiresAt } = issueQrToken(dependencies, purpose, ID);

  dependencies.clock.advanceSeconds(lifetimeSeconds);
  expect(expiresAt).toEqual(dependencies.clock.now());
  expect(verifyQrToken(dependencies, token)?.isExpired).toBe(false);

  dependencies.clock.advanceSeconds(1);
  expect(verifyQrToken(dependencies, token)?.isExpired).toBe(true);
});
