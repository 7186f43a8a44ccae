import type { ActivityKind } from '@cuebird/domain/activity/endpoints';
import { getStudyLanguage } from '@cuebird/domain/languages';
import { useEffect } from 'react';

import { useProfile } from '@/data/profile';
import { startActivityTimer } from '@/services/activityTimer';
import { activityEvent } from '@/services/sync/events/activityEvents';

import { useAccount } from './useAccount';
import { useIsScreenActive } from './useIsScreenActive';

/** Counts the active time on this screen as study time of the given kind. */
export function useActivityTimer(kind: ActivityKind): void {
  const { outbox } = useAccount();
  const studyLanguage = getStudyLanguage(useProfile().learnLang);
  const isScreenActive = useIsScreenActive();
  useEffect(() => {
    if (!isScreenActive) return undefined;
    return startActivityTimer((durationMs) =>
      outbox.addEvent(activityEvent, { kind, studyLanguage, durationMs }),
    );
  }, [isScreenActive, kind, outbox, studyLanguage]);
}
