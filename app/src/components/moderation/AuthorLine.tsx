import type { LearnerSummary } from '@cuebird/domain/community/learners';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/i18n/useFormat';

interface Props {
  /** Null for the starter catalogue. */
  author: LearnerSummary | null;
  isoInstant: string;
}

export function AuthorLine({ author, isoInstant }: Props): ReactElement {
  const { t } = useTranslation('moderation');
  const { formatTimeAgo } = useFormat();
  return (
    <Row gap="xs">
      {author && <Avatar avatarId={author.avatarId} size={20} />}
      <Text variant="caption" color="muted" numberOfLines={1}>
        {author?.displayName ?? t('starterCatalogue')} · {formatTimeAgo(isoInstant)}
      </Text>
    </Row>
  );
}
