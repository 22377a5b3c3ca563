import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { addMilliseconds, HOUR_MS } from '../clock/durations.js';
import { selectNextCandidate } from './match-candidates.js';
import { IDENTITY_TRANSFORM } from './similarity-transform.js';

const TAKEN_AT = new Date('2026-07-01T12:00:00Z');

function createNeighbours(viewpointId, hoursAway) {
  return hoursAway.map((hours) => ({
    id: `${viewpointId} ${hours}`,
    takenAt: addMilliseconds(TAKEN_AT, hours * HOUR_MS),
    alignment: { viewpointId, transform: IDENTITY_TRANSFORM },
  }));
}

function listAttempts(neighbours, resultOfEachMatch, results = new Map()) {
  const candidate = selectNextCandidate(TAKEN_AT, neighbours, results);
  return candidate
    ? listAttempts(neighbours, resultOfEachMatch, results.set(candidate.id, resultOfEachMatch))
    : [...results.keys()];
}

describe('selectNextCandidate', () => {
  it('needs one match, with the nearest photo, in a zone of one viewpoint', () => {
    expect(listAttempts(createNeighbours('lawn', [50, -5, 30]), IDENTITY_TRANSFORM)).toEqual([
      'lawn -5',
    ]);
  });

  it('falls back to a photo from the same time of day', () => {
    expect(listAttempts(createNeighbours('lawn', [4, 5, 6, 72]), null)).toEqual([
      'lawn 4',
      'lawn 5',
      'lawn 72',
    ]);
  });

  it('reaches the main viewpoint past a run of close-ups', () => {
    const closeUps = range(20).flatMap((index) => createNeighbours(`close-up-${index}`, [1]));

    expect(listAttempts([...closeUps, ...createNeighbours('lawn', [168, 336])], null)).toContain(
      'lawn 168',
    );
  });

  it('gives up after 12 attempts', () => {
    const neighbours = range(1, 11).flatMap((index) =>
      createNeighbours(`view-${index}`, range(index * 50, index * 60 + 20)),
    );

    expect(listAttempts(neighbours, null)).toHaveLength(12);
  });
});
