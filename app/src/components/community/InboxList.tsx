import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { useInboxPages } from '@/data/inbox';

import { InboxRow } from './InboxRow';

export function InboxList({ header }: { header: ReactElement }): ReactElement {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const action = { label: t('friends.add'), onPress: () => navigation.navigate('Friends') };
  return (
    <PagedList
      query={useInboxPages()}
      header={header}
      getKey={(item) => String(item.id)}
      renderItem={(item) => <InboxRow item={item} />}
      emptyState={
        <EmptyState
          pose="reading"
          title={t('inbox.emptyTitle')}
          message={t('inbox.emptyMessage')}
          action={action}
        />
      }
    />
  );
}
