import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { useInboxPages } from '@/data/inbox';

import { InboxRow } from './InboxRow';
import { useFindSceneAction } from './useFindSceneAction';

export function InboxList({ header }: { header: ReactElement }): ReactElement {
  const { t } = useTranslation('community');
  const findSceneAction = useFindSceneAction();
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
          action={findSceneAction}
        />
      }
    />
  );
}
