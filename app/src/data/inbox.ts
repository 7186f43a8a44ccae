import {
  getUnreadCountEndpoint,
  listInboxEndpoint,
  markInboxReadEndpoint,
  type InboxItem,
} from '@cuebird/domain/community/inbox';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { useRefetchOnFocusOptions } from '@/hooks/useRefetchOnFocusOptions';

import {
  useEndpointMutation,
  useEndpointPages,
  useEndpointQuery,
  type EndpointMutation,
} from './endpointHooks';

const UNREAD_POLL_INTERVAL_MS = 60_000;

export function useUnreadInboxCount(): number {
  return (
    useEndpointQuery(getUnreadCountEndpoint, undefined, {
      refetchInterval: UNREAD_POLL_INTERVAL_MS,
    }).data?.unreadCount ?? 0
  );
}

function useMarkReadMutation(): EndpointMutation<typeof markInboxReadEndpoint> {
  return useEndpointMutation(markInboxReadEndpoint, {
    invalidates: [getUnreadCountEndpoint],
    showsErrorToast: false,
  });
}

/** Marks the inbox items about a contest or joint dub as read while it is on screen. */
export function useMarkInvitationRead(invitationId: string): void {
  const { mutate: markRead } = useMarkReadMutation();
  const unreadCount = useUnreadInboxCount();
  const isScreenActive = useIsScreenActive();
  useEffect(() => {
    if (isScreenActive && unreadCount > 0) markRead({ body: { invitationId } });
  }, [invitationId, isScreenActive, markRead, unreadCount]);
}

/** Loads the inbox and marks what it shows as read. Items keep their unread mark until a refetch. */
export function useInboxPages(): UseInfiniteQueryResult<InboxItem[]> {
  const focusOptions = useRefetchOnFocusOptions();
  const query = useEndpointPages(listInboxEndpoint, { query: {} }, focusOptions);
  const { mutate: markRead } = useMarkReadMutation();
  const { refetch } = query;
  const hasUnreadItems = useUnreadInboxCount() > 0;
  const lastSeenId = query.data?.find((item) => !item.isRead)?.id;

  // The unread count is polled, and reveals an item that arrives while the inbox is open.
  useEffect(() => {
    if (hasUnreadItems && focusOptions.enabled) void refetch({ cancelRefetch: false });
  }, [focusOptions.enabled, hasUnreadItems, refetch]);

  useEffect(() => {
    if (lastSeenId !== undefined) markRead({ body: { lastSeenId } });
  }, [lastSeenId, markRead]);
  return query;
}
