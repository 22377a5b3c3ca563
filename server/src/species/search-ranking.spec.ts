import { describe, expect, it } from 'vitest';
import { buildSearchTerms } from './search-ranking.js';

describe('buildSearchTerms', () => {
  it.each([["Rosa 'Peace'"], ['Rosa ‘Peace’'], ['Rosa "Peace"']])(
    'removes the quoted cultivar from %s',
    (query) => {
      expect(buildSearchTerms(query).text).toBe('rosa');
    },
  );

  it('keeps a name that is quoted as a whole', () => {
    expect(buildSearchTerms('"sweet pea"').text).toBe('sweet pea');
  });

  it.each([
    ['roses', 'rose'],
    ['tomatoes', 'tomato'],
    ['lilies', 'lily'],
  ])('scores the singular of %s as the whole query', (query, expectedName) => {
    expect(buildSearchTerms(query).exactTerms).toContainEqual({ name: expectedName, score: 1200 });
  });

  it('ignores words after the eighth', () => {
    expect(buildSearchTerms('a b c d e f g h i j').text).toBe('a b c d e f g h');
  });
});
