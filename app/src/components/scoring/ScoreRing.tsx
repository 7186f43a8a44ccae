import { getScoreGrade } from '@cuebird/domain/scoring/scoreRules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import { useAnimatedNumber } from '@/hooks/useAnimatedNumber';

interface Props {
  score: number;
  size?: number;
  caption?: string;
}

export function ScoreRing({ score, size = 48, caption }: Props): ReactElement {
  const { t } = useTranslation('studio');
  const shownScore = Math.round(useAnimatedNumber(score));
  const fontSize = size * 0.36;
  return (
    <ProgressRing
      label={t('score', { score })}
      progress={score / 100}
      size={size}
      tint={getScoreGrade(score)}
    >
      <Text
        weight="extrabold"
        isTabular
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.15, letterSpacing: -0.5 }}
      >
        {shownScore}
      </Text>
      {caption ? (
        <Text
          variant="micro"
          weight="medium"
          color="muted"
          align="center"
          allowFontScaling={false}
          style={{ maxWidth: size * 0.6 }}
        >
          {caption}
        </Text>
      ) : null}
    </ProgressRing>
  );
}
