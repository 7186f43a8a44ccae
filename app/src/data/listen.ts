import {
  listChannelsEndpoint,
  listEpisodesEndpoint,
  type ChannelList,
} from '@cuebird/domain/listen/endpoints';
import type { ChannelTheme, ListedEpisode } from '@cuebird/domain/listen/episode';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import { useEndpointPages, useEndpointQuery } from './endpointHooks';
import { useProfile } from './profile';

export function useChannelsQuery(): UseQueryResult<ChannelList> {
  const lang = useProfile().learnLang;
  return useEndpointQuery(listChannelsEndpoint, { query: { lang } }, { isPersisted: true });
}

export function useEpisodePages(theme: ChannelTheme): UseInfiniteQueryResult<ListedEpisode[]> {
  const query = { lang: useProfile().learnLang, theme, transcripts: 'omit' } as const;
  return useEndpointPages(listEpisodesEndpoint, { query }, { isPersisted: true, staleTime: 0 });
}
