import type { Endpoint } from '@cuebird/domain/api/endpoint';
import { listBookWordsEndpoint, listWordBooksEndpoint } from '@cuebird/domain/word-books/endpoints';
import { applyDeckChanges } from '@cuebird/domain/word-plan/deck';
import { getDeckEndpoint, getQuickCheckEndpoint } from '@cuebird/domain/word-plan/endpoints';
import { buildPlanDay, type PlanDay } from '@cuebird/domain/word-plan/planDay';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { identity } from 'es-toolkit';
import { useMemo } from 'react';

import { useAccount, useAccountStore } from '@/hooks/useAccount';
import { useToday } from '@/hooks/useToday';
import { downloadDeck } from '@/services/deck';
import { deckChangesStore, downloadedDeckStore } from '@/storage/deckStores';

import { invalidateEndpoints, useEndpointMutation, type EndpointMutation } from './endpointHooks';
import { useProfile } from './profile';

interface WordPlanQuery {
  /** Null without a plan, and undefined until the first download. */
  data: PlanDay | null | undefined;
  error: unknown;
  isFetching: boolean;
  refetch(): Promise<unknown>;
}

/** Returns today's state of the word plan from the device, and refreshes it in the background. */
export function useWordPlanQuery(): WordPlanQuery {
  const account = useAccount();
  const { learnLang } = useProfile();
  const today = useToday();
  const { lang, deck } = useAccountStore(downloadedDeckStore, identity);
  const changes = useAccountStore(deckChangesStore, identity);
  const { error, isFetching, refetch } = useQuery({
    queryKey: [getDeckEndpoint.path, learnLang, today],
    // The deck is too large for the persisted query cache, so it has a store of its own.
    queryFn: ({ signal }) => downloadDeck(account, learnLang, signal).then(() => null),
    enabled: useIsFocused(),
  });

  const data = useMemo(() => {
    if (lang !== learnLang) return undefined;
    return deck && buildPlanDay(applyDeckChanges(deck, changes), today);
  }, [changes, deck, lang, learnLang, today]);
  return { data, error, isFetching, refetch };
}

/** A call that changes the plan. It stays pending until the changed deck is on the device. */
export function useWordPlanMutation<Definition extends Endpoint>(
  endpoint: Definition,
  onSuccess?: () => void,
): EndpointMutation<Definition> {
  const { queryClient } = useAccount();
  return useEndpointMutation(endpoint, {
    invalidates: [listWordBooksEndpoint, listBookWordsEndpoint],
    async onSuccess() {
      await invalidateEndpoints(queryClient, [getDeckEndpoint]);
      onSuccess?.();
    },
  });
}

/** Each call draws other questions, so the response is not cached. */
export function useDrawQuickCheckMutation(): EndpointMutation<typeof getQuickCheckEndpoint> {
  return useEndpointMutation(getQuickCheckEndpoint);
}
