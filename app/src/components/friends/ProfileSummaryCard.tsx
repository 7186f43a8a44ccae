import type { PublicProfile } from '@cuebird/domain/community/learners';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFindSceneAction } from '@/components/community/useFindSceneAction';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/i18n/useFormat';
import { createStylesHook } from '@/theme/theme';
import { RADIUS } from '@/theme/tokens';

import { RelationButtons } from './RelationButtons';

const STATISTICS = ['workCount', 'likeCount', 'bestScore'] as const;

export function ProfileSummaryCard({ profile }: { profile: PublicProfile }): ReactElement {
  const { t } = useTranslation(['community', 'common']);
  const { formatNumber } = useFormat();
  const findSceneAction = useFindSceneAction();
  const styles = useStyles();
  return (
    <Card tint="primary">
      <Column gap="xs" align="center">
        <Column style={styles.ring}>
          <Avatar avatarId={profile.avatarId} size={88} />
        </Column>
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
            <Text variant="caption" color="accent" align="center">
              {t(`profile.${name}`)}
            </Text>
          </Column>
        ))}
      </Row>
      {profile.relation !== 'none' && profile.relation !== 'self' && (
        <Row wrap gap="sm" justify="center">
          {profile.relation === 'friend' && (
            <Button {...findSceneAction} label={t('profile.dubTogether')} icon="mic" size="small" />
          )}
          <RelationButtons learner={profile} variant="card" />
        </Row>
      )}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  ring: { borderWidth: 3, borderRadius: RADIUS.pill, borderColor: colors.card },
}));
