import { useTranslation } from 'react-i18next';

import { useNow } from '@/hooks/useNow';

const UPDATE_INTERVAL_MS = 20_000;

/** Returns the time until isoInstant in its two largest units, such as "1 d 10 h". */
export function useTimeLeft(isoInstant: string): string {
  const { t } = useTranslation('community');
  const totalMinutes = Math.max(
    0,
    Math.floor((Date.parse(isoInstant) - useNow(UPDATE_INTERVAL_MS)) / 60_000),
  );
  const totalHours = Math.floor(totalMinutes / 60);
  if (totalHours >= 24)
    return t('duration.days', { days: Math.floor(totalHours / 24), hours: totalHours % 24 });
  if (totalHours >= 1)
    return t('duration.hours', { hours: totalHours, minutes: totalMinutes % 60 });
  return t('duration.minutes', { minutes: totalMinutes });
}
