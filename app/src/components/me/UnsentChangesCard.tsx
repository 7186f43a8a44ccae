import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { useAccount } from '@/hooks/useAccount';

/** Appears once a delivery has failed, so that an event in flight does not move the list. */
export function UnsentChangesCard(): ReactElement | null {
  const { t } = useTranslation('me');
  const navigation = useNavigation();
  const { events, failureCounts } = useStore(useAccount().outbox.store);
  const refusedCount = events.filter((event) => event.refusalCode !== null).length;
  if (refusedCount === 0 && Object.keys(failureCounts).length === 0) return null;
  return (
    <ListCard>
      <ListRow
        title={t('unsent.title')}
        subtitle={
          refusedCount > 0
            ? t('unsent.refused', { count: refusedCount })
            : t('unsent.waiting', { count: events.length })
        }
        icon="cloud-upload"
        tint={refusedCount > 0 ? 'weak' : 'amber'}
        onPress={() => navigation.navigate('UnsentChanges')}
      />
    </ListCard>
  );
}
