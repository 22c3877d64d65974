import type { Query, QueryClient } from '@tanstack/react-query';

/** Keys of what screens read: this prefix, the item's id, then the part. */
export const ENTITY_QUERY_PREFIX = 'catalog-entity';
/** Keys of the host's responses for items that are not stored: this prefix, then the item's id. */
export const RESPONSE_QUERY_PREFIX = 'catalog-response';

/** Makes open screens read `ids` from the database, also where they wait for the host. */
export async function reloadEntityQueries(queryClient: QueryClient, ids: string[]) {
  const hasListedId = ({ queryKey }: Query) => ids.some((id) => id === queryKey[1]);
  await queryClient.cancelQueries({ queryKey: [ENTITY_QUERY_PREFIX], predicate: hasListedId });
  queryClient.removeQueries({
    queryKey: [RESPONSE_QUERY_PREFIX],
    fetchStatus: 'idle',
    predicate: hasListedId,
  });
  await queryClient.invalidateQueries({ queryKey: [ENTITY_QUERY_PREFIX], predicate: hasListedId });
}

export function retryFailedEntityQueries(queryClient: QueryClient) {
  return queryClient.invalidateQueries({
    queryKey: [ENTITY_QUERY_PREFIX],
    predicate: ({ state }) => state.status === 'error',
  });
}
