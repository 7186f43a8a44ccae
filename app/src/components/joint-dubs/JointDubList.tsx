import type { JointDub } from '@cuebird/domain/community/jointDubs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InvitationRow } from '@/components/community/InvitationRow';
import { useFindSceneAction } from '@/components/community/useFindSceneAction';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { useJointDubPages } from '@/data/invitations';
import { useProfile } from '@/data/profile';
import { useLayout } from '@/hooks/useLayout';

import { getJointDubSides, getJointDubStatus, JOINT_DUB_STATUS_TINTS } from './jointDubStatus';

export function JointDubList({ header }: { header: ReactElement }): ReactElement {
  const { t } = useTranslation('community');
  const viewerId = useProfile().id;
  const { isTablet, isSplit } = useLayout();
  const findSceneAction = useFindSceneAction();

  function renderRow(jointDub: JointDub): ReactElement {
    const status = getJointDubStatus(jointDub, viewerId);
    const { other } = getJointDubSides(jointDub, viewerId);
    return (
      <InvitationRow
        item={{ kind: 'joint-dub', id: jointDub.id }}
        clip={jointDub.clip}
        otherLearner={other}
        subtitle={other.displayName}
        status={{ label: t(`jointDubs.statuses.${status}`), tint: JOINT_DUB_STATUS_TINTS[status] }}
      />
    );
  }

  return (
    <PagedList
      query={useJointDubPages()}
      header={header}
      columnCount={isTablet && !isSplit ? 2 : 1}
      getKey={(jointDub) => jointDub.id}
      renderItem={renderRow}
      emptyState={
        <EmptyState
          title={t('jointDubs.emptyTitle')}
          message={t('jointDubs.emptyMessage')}
          action={findSceneAction}
        />
      }
    />
  );
}
