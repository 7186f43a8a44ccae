import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { SkeletonList } from './SkeletonList';

interface Props<Data> {
  query: { data: Data | undefined; error: unknown; refetch(): unknown };
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** Shows a query's data, even when it is stale, and otherwise its error or loading state. */
export function QueryView<Data>({
  query,
  skeleton = <SkeletonList />,
  children,
}: Props<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton;
}
