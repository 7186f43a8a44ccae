import type { ReportedItem, ReportTarget } from '@cuebird/domain/moderation/report';
import { countBy, uniq } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Thumbnail } from '@/components/creation/Thumbnail';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Column } from '@/components/ui/Column';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/useAccount';

import { AuthorLine } from './AuthorLine';

const KIND_ICONS: Record<ReportTarget['kind'], IconName> = {
  work: 'mic-outline',
  clip: 'film-outline',
  episode: 'headset-outline',
  profile: 'person-outline',
};

export function ReportedItemSummary({ item }: { item: ReportedItem }): ReactElement {
  const { t } = useTranslation('moderation');
  const { api } = useAccount();
  const { kind } = item.target;
  const reasonCounts = countBy(item.reasons, (reason) => reason);
  return (
    <>
      <Row gap="md">
        {kind === 'profile' ? (
          <Avatar avatarId={item.author?.avatarId ?? null} size={64} />
        ) : (
          <Thumbnail
            uri={item.coverUrl && api.resolveUrl(item.coverUrl)}
            icon={KIND_ICONS[kind]}
            tint="primary"
          />
        )}
        <Column fill>
          <Text variant="label" color="accent">
            {t(`targetKinds.${kind}`)} · {t('reportCount', { count: item.reasons.length })}
          </Text>
          <Text variant="row">{item.title}</Text>
          <AuthorLine author={item.author} isoInstant={item.firstReportedAt} />
        </Column>
      </Row>
      <Row gap="xs" wrap>
        {uniq(item.reasons).map((reason) => (
          <Badge
            key={reason}
            icon="flag"
            tint="weak"
            label={`${t(`reportReasons.${reason}`)} · ${reasonCounts[reason]}`}
          />
        ))}
      </Row>
    </>
  );
}
