import type { ClipSummary } from '@cuebird/domain/clips/clip';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/i18n/useFormat';
import { createStylesHook } from '@/theme/theme';
import { RADIUS, SPACING } from '@/theme/tokens';

import { ClipCover } from './ClipCover';

interface Props {
  clip: ClipSummary;
  onPress(): void;
  /** Stands before the level. Defaults to the episode number or the line count. */
  detail?: string;
  aspectRatio?: number;
  isSelected?: boolean;
}

export function ClipCard({ clip, onPress, detail, aspectRatio, isSelected }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('discovery');
  const translatedTitle = useFormat().selectTranslation(clip.titleTranslations);
  const defaultDetail = clip.series
    ? t('episode', { number: clip.series.episodeNumber })
    : t('lineCount', { count: clip.lineCount });
  const caption = compact([detail ?? defaultDetail, clip.level, translatedTitle]).join(' · ');
  const labelParts = compact([
    clip.title,
    caption,
    clip.isLocked && t('clip.lockedTitle'),
    clip.bestScore !== null && t('bestScore', { score: clip.bestScore }),
  ]);
  return (
    <Touchable label={labelParts.join(', ')} onPress={() => onPress()}>
      <ClipCover clip={clip} aspectRatio={aspectRatio}>
        {isSelected && <View style={styles.outline} />}
      </ClipCover>
      <Text
        weight="semibold"
        color={isSelected ? 'primary' : 'text'}
        numberOfLines={1}
        style={styles.title}
      >
        {clip.title}
      </Text>
      <Text variant="caption" color="muted" numberOfLines={1}>
        {caption}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  title: { marginTop: SPACING.xs + 1 },
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 3,
    borderRadius: RADIUS.card,
    borderColor: colors.primary,
  },
}));
