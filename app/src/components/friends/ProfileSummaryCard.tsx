import type { PublicProfile } from '@cuebird/domain/community/learners';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/i18n/useFormat';

import { RelationButtons } from './RelationButtons';

const STATISTICS = ['workCount', 'likeCount', 'bestScore'] as const;

export function ProfileSummaryCard({ profile }: { profile: PublicProfile }): ReactElement {
  const { t } = useTranslation(['community', 'common']);
  const { formatNumber } = useFormat();
  return (
    <Card>
      <Column gap="xs" align="center">
        <Avatar avatarId={profile.avatarId} size={88} />
        <Text role="heading" variant="headline" align="center">
          {profile.displayName}
        </Text>
        <Text variant="label" color="accent">
          {[t(`common:languages.${profile.learnLang}`), profile.cefrLevel]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </Column>
      <Row align="flex-start">
        {STATISTICS.map((name) => (
          <Column key={name} fill align="center">
            <Text variant="section" isTabular>
              {profile[name] === null ? '–' : formatNumber(profile[name])}
            </Text>
            <Text variant="caption" color="muted" align="center">
              {t(`profile.${name}`)}
            </Text>
          </Column>
        ))}
      </Row>
      {profile.relation !== 'none' && profile.relation !== 'self' && (
        <Row justify="center">
          <RelationButtons learner={profile} />
        </Row>
      )}
    </Card>
  );
}
