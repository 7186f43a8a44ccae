import type {
  Endpoint,
  EndpointArguments,
  EndpointRequest,
  EndpointResponse,
} from '@cuebird/domain/api/endpoint';
import type { Page } from '@cuebird/domain/api/pages';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type QueryClient,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';
import { showErrorToast } from '@/services/toasts';

import type { ApiClient } from './apiClient';

type RequestOf<Definition extends Endpoint> = keyof EndpointRequest<Definition> extends never
  ? void
  : EndpointRequest<Definition>;
type PageItem<Definition extends Endpoint> =
  EndpointResponse<Definition> extends Page<infer Item> ? Item : never;

interface CacheOptions {
  /** Keeps the response on the device, so that it shows offline and after a restart. */
  isPersisted?: boolean;
  /** Shows the previous response while one for a changed request loads. */
  keepsPreviousData?: boolean;
  staleTime?: number;
}

type QueryOptions<Response> = CacheOptions &
  Pick<UseQueryOptions<Response>, 'enabled' | 'refetchInterval'>;

export function getQueryKey<Definition extends Endpoint>(
  endpoint: Definition,
  request: RequestOf<Definition>,
): QueryKey {
  return [endpoint.path, request ?? null];
}

/** Refetches the mounted queries of these endpoints, and marks the others as stale. */
export async function invalidateEndpoints(
  queryClient: QueryClient,
  endpoints: Endpoint[],
): Promise<void> {
  await Promise.all(
    endpoints.map(({ path }) => queryClient.invalidateQueries({ queryKey: [path] })),
  );
}

function callEndpoint<Definition extends Endpoint>(
  api: ApiClient,
  endpoint: Definition,
  request: unknown,
): Promise<EndpointResponse<Definition>> {
  return api.call(endpoint, ...([request] as EndpointArguments<Definition, Blob>));
}

function convertCacheOptions({
  isPersisted = false,
  keepsPreviousData,
  ...options
}: CacheOptions): object {
  return {
    ...options,
    meta: { isPersisted },
    ...(isPersisted && { gcTime: Infinity }),
    ...(keepsPreviousData && { placeholderData: keepPreviousData }),
  };
}

export function useEndpointQuery<Definition extends Endpoint>(
  endpoint: Definition,
  request: RequestOf<Definition>,
  options: QueryOptions<EndpointResponse<Definition>> = {},
): UseQueryResult<EndpointResponse<Definition>> {
  const { api } = useAccount();
  return useQuery<EndpointResponse<Definition>>({
    queryKey: getQueryKey(endpoint, request),
    queryFn: () => callEndpoint(api, endpoint, request),
    ...convertCacheOptions(options),
  });
}

/** Queries a cursor-paged list. `data` holds the items of all loaded pages. */
export function useEndpointPages<Definition extends Endpoint>(
  endpoint: Definition,
  request: EndpointRequest<Definition> & { query: object },
  options: CacheOptions & { enabled?: boolean } = {},
): UseInfiniteQueryResult<PageItem<Definition>[]> {
  const { api } = useAccount();
  return useInfiniteQuery({
    queryKey: [endpoint.path, request, 'pages'],
    initialPageParam: undefined as string | undefined,
    queryFn: ({ pageParam: cursor }) =>
      callEndpoint(api, endpoint, { ...request, query: { ...request.query, cursor } }) as Promise<
        Page<PageItem<Definition>>
      >,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    ...convertCacheOptions(options),
  });
}

interface MutationOptions<Definition extends Endpoint> {
  /** The endpoints whose responses the call changes. */
  invalidates?: Endpoint[];
  onSuccess?(response: EndpointResponse<Definition>, request: RequestOf<Definition>): unknown;
  /** Set to false when the screen shows `error` itself. */
  showsErrorToast?: boolean;
}

export type EndpointMutation<Definition extends Endpoint> = UseMutationResult<
  EndpointResponse<Definition>,
  Error,
  RequestOf<Definition>
>;

export function useEndpointMutation<Definition extends Endpoint>(
  endpoint: Definition,
  { invalidates = [], onSuccess, showsErrorToast = true }: MutationOptions<Definition> = {},
): EndpointMutation<Definition> {
  const { api, queryClient } = useAccount();
  return useMutation<EndpointResponse<Definition>, Error, RequestOf<Definition>>({
    mutationFn: (request: RequestOf<Definition>) => callEndpoint(api, endpoint, request),
    onSuccess,
    onError: showsErrorToast ? showErrorToast : undefined,
    // A refusal often means that the cached state is out of date.
    onSettled: () => void invalidateEndpoints(queryClient, invalidates),
  });
}
