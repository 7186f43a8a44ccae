import type { Report } from '@cuebird/domain/works/report';
import { useNavigation } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PublishButton } from '@/components/community/PublishButton';
import type { CommunityItem } from '@/components/community/useOpenCommunityItem';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { usePublicationQuery } from '@/data/publications';

import { createDubAgainAction } from './dubAgain';

export function ReportActions({ report: { work } }: { report: Report }): ReactElement {
  const { t } = useTranslation('report');
  const navigation = useNavigation();
  const { data: publication, isPending } = usePublicationQuery(work.id, work.status !== 'scoring');

  function renderItemButton(label: string, item: CommunityItem): ReactElement {
    // The Studio is usually opened from this item, so the learner returns to it.
    return (
      <Button
        fill
        label={label}
        onPress={() => navigation.navigate('CommunityItem', item, { pop: true })}
      />
    );
  }

  function renderPrimaryAction(): ReactElement {
    if (isPending) return <Button fill isLoading label={t('preparing')} onPress={noop} />;
    if (publication?.jointDubId && work.partnerId)
      return renderItemButton(t('seeJointDub'), { kind: 'joint-dub', id: publication.jointDubId });
    if (publication?.state !== 'unavailable')
      return <PublishButton workId={work.id} publication={publication} />;
    return (
      <Button
        fill
        label={t('dubAgain')}
        isDisabled={work.mixUrl === null}
        onPress={() => navigation.dispatch(createDubAgainAction(work))}
      />
    );
  }

  return (
    <Row gap="sm" align="stretch">
      {publication?.contestId && publication.state !== 'unavailable' ? (
        <PublishButton workId={work.id} publication={publication} variant="soft" />
      ) : (
        <Button
          fill
          label={t('practiseSounds')}
          variant="soft"
          onPress={() =>
            navigation.navigate('LessonList', { module: 'pronunciation', lang: work.clip.lang })
          }
        />
      )}
      {publication?.contestId
        ? renderItemButton(t('seeContest'), { kind: 'contest', id: publication.contestId })
        : renderPrimaryAction()}
    </Row>
  );
}
