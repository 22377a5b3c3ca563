import { DrizzleQueryError } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { serializeError } from './serialize-error.js';

it("omits a failed query's parameters and its cause's details", () => {
  const cause = Object.assign(new Error('check violation'), { detail: 'Failing row: 51.5074' });

  const serializedError = serializeError(
    new DrizzleQueryError('update zones set lat = $1', [51.5074], cause),
  );

  expect(serializedError).toEqual({
    stack: 'Failed query: update zones set lat = $1',
    cause: { stack: expect.stringMatching(/^Error: check violation\n/) },
  });
});

it.each([
  ["550 no mailbox for ann.o'neil+roses@mail.example.com", '550 no mailbox for [email]'],
  ['"ExponentPushToken[abc-123]" is not registered', '"[push token]" is not registered'],
])('redacts %s', (message, expectedMessage) => {
  expect(serializeError(new Error(message)).stack).toContain(expectedMessage);
});
