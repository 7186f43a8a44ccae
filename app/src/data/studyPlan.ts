import type { Endpoint } from '@cuebird/domain/api/endpoint';
import { getStudyLanguage } from '@cuebird/domain/languages';
import { getLocalDate, type LocalDate } from '@cuebird/domain/localDate';
import {
  getStudyStatusEndpoint,
  getWeeklyReportEndpoint,
  listStudyDaysEndpoint,
  STUDY_PROGRESS_ENDPOINTS,
  type StudyStatus,
} from '@cuebird/domain/study-plan/endpoints';
import type { StudyDay } from '@cuebird/domain/study-plan/studyDay';
import {
  addUnsentActivity,
  addUnsentStudy,
  type UnsentActivity,
} from '@cuebird/domain/study-plan/unsentStudy';
import type { WeeklyReport } from '@cuebird/domain/study-plan/weeklyReport';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useAccount, useAccountStore } from '@/hooks/useAccount';
import { usePendingEvents } from '@/hooks/usePendingEvents';
import { useToday } from '@/hooks/useToday';
import { activityEvent } from '@/services/sync/events/activityEvents';
import { deckChangesStore, downloadedDeckStore } from '@/storage/deckStores';

import {
  invalidateEndpoints,
  useEndpointMutation,
  useEndpointQuery,
  type EndpointMutation,
} from './endpointHooks';
import { useProfile } from './profile';

const MAX_DAYS_IN_MONTH = 31;

interface StudyStatusQuery {
  data: StudyStatus | undefined;
  error: unknown;
  refetch(): Promise<unknown>;
}

function useUnsentActivity(): UnsentActivity[] {
  const studyLanguage = getStudyLanguage(useProfile().learnLang);
  const events = usePendingEvents(activityEvent);
  return useMemo(
    () =>
      events
        .filter(({ payload }) => payload.studyLanguage === studyLanguage)
        .map(({ localDate, payload }) => ({ ...payload, localDate })),
    [events, studyLanguage],
  );
}

/** Returns today's plan, minutes and streak, including what the device has not sent yet. */
export function useStudyStatusQuery(): StudyStatusQuery {
  const { api } = useAccount();
  const lang = useProfile().learnLang;
  const today = useToday();
  const activity = useUnsentActivity();
  const deckDates = useAccountStore(downloadedDeckStore, ({ deck }) => deck?.completedDates ?? []);
  const laterDates = useAccountStore(deckChangesStore, (changes) => changes.completedDates);
  // The key has no date, so that the last response still serves on a later offline day.
  const {
    data: status,
    error,
    refetch,
  } = useQuery({
    queryKey: [getStudyStatusEndpoint.path, lang],
    queryFn: () =>
      api.call(getStudyStatusEndpoint, { query: { lang, localDate: getLocalDate(new Date()) } }),
    meta: { isPersisted: true },
    gcTime: Infinity,
  });

  const data = useMemo(() => {
    const wordPlanDates = [...deckDates, ...laterDates];
    return status && addUnsentStudy(status, { activity, wordPlanDates }, today);
  }, [activity, deckDates, laterDates, status, today]);
  return { data, error, refetch };
}

/** Returns the days from monthStart on; undefined until they are loaded. */
export function useStudyMonth(monthStart: LocalDate): StudyDay[] | undefined {
  const activity = useUnsentActivity();
  const query = {
    lang: useProfile().learnLang,
    startDate: monthStart,
    dayCount: MAX_DAYS_IN_MONTH,
  };
  const { data } = useEndpointQuery(
    listStudyDaysEndpoint,
    { query },
    { isPersisted: true, enabled: useIsFocused() },
  );
  return data?.days.map((day) => addUnsentActivity(day, activity));
}

/** A call that changes the plan. It stays pending until the changed plan is loaded. */
export function useStudyPlanMutation<Definition extends Endpoint>(
  endpoint: Definition,
): EndpointMutation<Definition> {
  const { queryClient } = useAccount();
  return useEndpointMutation(endpoint, {
    onSuccess: () => invalidateEndpoints(queryClient, STUDY_PROGRESS_ENDPOINTS),
  });
}

export function useWeeklyReportQuery(weekStart: LocalDate): UseQueryResult<WeeklyReport> {
  const query = { lang: useProfile().learnLang, localDate: weekStart };
  const options = { isPersisted: true, enabled: useIsFocused(), staleTime: 0 };
  return useEndpointQuery(getWeeklyReportEndpoint, { query }, options);
}
