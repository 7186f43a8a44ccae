import type {
  Recommendation,
  RecommendationReason,
} from '@cuebird/domain/discovery/recommendation';
import { getSoundGuide } from '@cuebird/domain/sounds/soundGuide';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/i18n/useFormat';
import { SPACING } from '@/theme/tokens';

const REASON_ICONS: Record<RecommendationReason['kind'], IconName> = {
  nextEpisode: 'play-forward',
  weakSound: 'pulse',
  dueWords: 'bookmark',
  liked: 'heart',
  goal: 'flag',
  identity: 'person',
  level: 'stats-chart',
  beatScore: 'trending-up',
  notDubbed: 'sparkles',
};

interface Props {
  recommendation: Recommendation;
  onRequestAnother(): void;
}

export function ReasonCard({ recommendation, onRequestAnother }: Props): ReactElement {
  const { t } = useTranslation('discovery', { keyPrefix: 'recommendation' });
  const { selectText } = useFormat();

  function describeReason(reason: RecommendationReason): string {
    switch (reason.kind) {
      case 'weakSound': {
        const { name } = getSoundGuide(recommendation.clip.lang, reason.soundId);
        return t('weakSound', { sound: selectText(name), count: reason.occurrenceCount });
      }
      case 'dueWords':
        return t('dueWords', { words: reason.headwords.join(t('wordSeparator')) });
      case 'goal':
        return t(`goal.${reason.goal}`);
      case 'identity':
        return t(`identity.${reason.identity}`);
      case 'level':
        return t(`level.${reason.fit}`, { level: reason.level });
      case 'beatScore':
        return t('beatScore', { score: reason.bestScore });
      default:
        return t(reason.kind);
    }
  }

  return (
    <Card tint="primary" gap="xs" style={styles.card}>
      <Row justify="space-between" gap="sm">
        <Text variant="label" color="accent">
          {t('why')}
        </Text>
        <Button
          label={t('another')}
          icon="shuffle"
          variant="soft"
          size="small"
          style={styles.anotherButton}
          onPress={onRequestAnother}
        />
      </Row>
      {recommendation.reasons.map((reason) => (
        <Row key={reason.kind} gap="sm">
          <Icon name={REASON_ICONS[reason.kind]} color="accent" size={16} />
          <Text weight="medium">{describeReason(reason)}</Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0, paddingBottom: SPACING.md },
  anotherButton: { marginBottom: -SPACING.xs, paddingHorizontal: 0 },
});
