import { isCovered } from '../check-indexes';

const ascending = (fieldPath) => ({ fieldPath, order: 'ASCENDING' });
const NO_INDEXES = { indexes: [], fieldOverrides: [] };

it('wants a composite index to be declared', () => {
  const index = {
    collectionGroup: 'logs',
    queryScope: 'COLLECTION',
    fields: [ascending('a'), ascending('b')],
  };
  expect(isCovered(index, NO_INDEXES)).toBe(false);
  expect(isCovered(index, { ...NO_INDEXES, indexes: [index] })).toBe(true);
});

it('wants even one field to be declared for a collection group', () => {
  expect(
    isCovered(
      { collectionGroup: 'logs', queryScope: 'COLLECTION_GROUP', fields: [ascending('a')] },
      NO_INDEXES,
    ),
  ).toBe(false);
});

it('notices a query on a field that is exempt from indexing', () => {
  const file = {
    indexes: [],
    fieldOverrides: [{ collectionGroup: 'searchIndex', fieldPath: 'terms', indexes: [] }],
  };
  const search = {
    collectionGroup: 'searchIndex',
    queryScope: 'COLLECTION',
    fields: [ascending('kind'), ascending('terms.wa')],
  };
  expect(isCovered(search, file)).toBe(false);
});
