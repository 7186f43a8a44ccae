import type { LocalDate } from '@cuebird/domain/localDate';

import { useToday } from '@/hooks/useToday';
import { useFormat } from '@/i18n/useFormat';

/** Returns a formatter that names the year only when it is not the current one. */
export function usePlanDateFormat(): (date: LocalDate) => string {
  const { formatDate } = useFormat();
  const currentYear = useToday().slice(0, 4);
  return (date) =>
    formatDate(date, {
      month: 'short',
      day: 'numeric',
      year: date.startsWith(currentYear) ? undefined : 'numeric',
    });
}
