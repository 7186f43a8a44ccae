import type { AnswerOutcome, Correction } from '@cuebird/domain/lessons/levelTest';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GapText } from '@/components/lessons/GapText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/useAccount';
import { useAudioClipPlayer } from '@/hooks/useAudioClipPlayer';
import { useFormat } from '@/i18n/useFormat';
import { createStylesHook, type TintName } from '@/theme/theme';
import { RADIUS, SPACING } from '@/theme/tokens';

const OUTCOME_APPEARANCE: Record<AnswerOutcome, { icon: IconName; tint: TintName }> = {
  correct: { icon: 'checkmark', tint: 'good' },
  wrong: { icon: 'close', tint: 'weak' },
  unknown: { icon: 'help', tint: 'neutral' },
  unanswered: { icon: 'time-outline', tint: 'fair' },
};

interface Props {
  itemNumber: number;
  correction: Correction;
}

export function CorrectionCard({ itemNumber, correction }: Props): ReactElement {
  const { t } = useTranslation('levelTest');
  const { selectText } = useFormat();
  const styles = useStyles();
  const { api } = useAccount();
  const { isPlaying, playAudio, stopAudio } = useAudioClipPlayer();
  const { skill, outcome, audioUrl, options, chosenIndex, answerIndex } = correction;
  const sourceText = correction.passage ?? correction.transcript;

  return (
    <Card gap="sm">
      <Row gap="sm" justify="space-between">
        <Text variant="label" color="accent">{`${itemNumber} · ${t(`skills.${skill}`)}`}</Text>
        <Badge label={t(`outcomes.${outcome}`)} {...OUTCOME_APPEARANCE[outcome]} />
      </Row>
      {sourceText ? (
        <Row gap="md" style={styles.source}>
          {audioUrl ? (
            <IconButton
              label={t(isPlaying ? 'question.stop' : 'question.play')}
              icon={isPlaying ? 'stop' : 'play'}
              variant="soft"
              onPress={() => (isPlaying ? stopAudio() : playAudio(api.resolveUrl(audioUrl)))}
            />
          ) : null}
          <Text variant="caption">{sourceText}</Text>
        </Row>
      ) : null}
      <GapText variant="row" text={correction.question} />
      {outcome === 'wrong' && chosenIndex !== null && (
        <Row gap="sm">
          <Icon name="close-circle" color="weak" />
          <Text color="weak">{t('result.yourAnswer', { text: options[chosenIndex] })}</Text>
        </Row>
      )}
      <Row gap="sm">
        <Icon name="checkmark-circle" color="good" />
        <Text color="good" weight="semibold">
          {t('result.rightAnswer', { text: options[answerIndex] })}
        </Text>
      </Row>
      <Text variant="caption" color="muted">
        {selectText(correction.explanation)}
      </Text>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  source: { padding: SPACING.md, borderRadius: RADIUS.small, backgroundColor: colors.inset },
}));
