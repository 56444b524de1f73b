import { isEqual } from 'es-toolkit';
import configuration from '../../firestore.indexes.json';
import { EQUALITY_ONLY_QUERIES } from './equalityOnlyQueries';

const DECLARED_INDEXES = [
  ...configuration.indexes,
  ...configuration.fieldOverrides.flatMap(({ collectionGroup, fieldPath, indexes }) =>
    indexes.map(({ queryScope, ...mode }) => ({
      collectionGroup,
      queryScope,
      fields: [{ fieldPath, ...mode }],
    })),
  ),
];

/**
 * The emulator enforces no index, but reports the composite and collection-group indexes that a
 * project's queries would use.
 */
async function fetchUsedIndexes(projectId) {
  const project = `projects/${projectId}`;
  const url = `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`;
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
  const { reports = [] } = await response.json();
  return reports.map(({ index: { name, queryScope, fields } }) => ({
    collectionGroup: name.match(/collectionGroups\/(\w+)/)[1],
    queryScope,
    fields: fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
  }));
}

const isEqualityOnly = ({ collectionGroup, queryScope, fields }) =>
  queryScope === 'COLLECTION' &&
  EQUALITY_ONLY_QUERIES[collectionGroup]?.some(fieldPaths =>
    isEqual(
      fields,
      fieldPaths.map(fieldPath => ({ fieldPath, order: 'ASCENDING' })),
    ),
  );

/** Throws if a query in `projectId` has used an index that production would lack. */
export async function assertIndexesDeclared(projectId) {
  const missingIndexes = (await fetchUsedIndexes(projectId)).filter(
    index => !isEqualityOnly(index) && !DECLARED_INDEXES.some(declared => isEqual(declared, index)),
  );
  if (missingIndexes.length === 0) return;
  throw new Error(
    [
      'firestore.indexes.json lacks these indexes:',
      ...missingIndexes.map(index => JSON.stringify(index)),
      'If a query has no range filter and no order, list it in test/indexes/equalityOnlyQueries.ts instead.',
    ].join('\n'),
  );
}
