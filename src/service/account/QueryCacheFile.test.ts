import { serializeNewestQueries } from './QueryCacheFile';

function persistQueries(queries) {
  return JSON.parse(serializeNewestQueries({ clientState: { queries } })).clientState.queries;
}

it('drops the oldest queries past the size limit', () => {
  const data = 'x'.repeat(1_500_000);
  const queries = [1, 3, 2].map((dataUpdatedAt) => ({ state: { data, dataUpdatedAt } }));

  expect(persistQueries(queries).map(({ state }) => state.dataUpdatedAt)).toEqual([3, 2]);
});

it('keeps the data of a query whose refetch failed', () => {
  const queries = [{ state: { data: ['zone'], status: 'error', error: new Error('offline') } }];

  expect(persistQueries(queries)).toMatchObject([
    { state: { data: ['zone'], status: 'success', error: null } },
  ]);
});
