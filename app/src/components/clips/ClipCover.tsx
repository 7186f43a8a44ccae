import type { ClipSummary } from '@cuebird/domain/clips/clip';
import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useCoverSource } from '@/hooks/useCoverSource';
import { useFormat } from '@/i18n/useFormat';
import { createStylesHook } from '@/theme/theme';
import { RADIUS, SPACING } from '@/theme/tokens';

const BADGE_MARGIN = 6;
// Faces are a little below the centre of a portrait cover.
const CROP_POSITION = { top: '52%', left: '50%' };

interface Props {
  clip: ClipSummary;
  /** `card` shows duration, best score and lock; `thumbnail` only the lock; `plain` nothing. */
  variant?: 'card' | 'thumbnail' | 'plain';
  /** Defaults to the width of the parent. */
  width?: number;
  aspectRatio?: number;
  style?: StyleProp<ViewStyle>;
  /** Centred over the picture. */
  children?: ReactNode;
}

export function ClipCover({
  clip,
  variant = 'card',
  width,
  aspectRatio = 16 / 9,
  style,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDurationMs } = useFormat();
  const coverSource = useCoverSource(clip.coverUrl);
  const isCard = variant === 'card';
  return (
    <View
      style={[
        styles.cover,
        variant === 'thumbnail' && styles.thumbnail,
        { width: width ?? '100%', aspectRatio },
        style,
      ]}
    >
      <View style={styles.placeholder}>
        <Icon name="film-outline" color="accent" size={24} />
      </View>
      {coverSource && (
        <Image
          source={coverSource}
          recyclingKey={clip.id}
          accessibilityLabel=""
          contentPosition={CROP_POSITION}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
      {clip.isLocked && variant !== 'plain' && (
        <Row gap="xs" style={[styles.badge, styles.lockBadge]}>
          <Icon name="lock-closed" color="onGold" size={11} />
          {isCard && (
            <Text variant="micro" color="onGold">
              {t('member')}
            </Text>
          )}
        </Row>
      )}
      {isCard && clip.bestScore !== null && (
        <Row gap="xs" style={[styles.badge, styles.scoreBadge]}>
          <Icon name="checkmark-circle" color="onMedia" size={12} />
          <Text variant="micro" color="onMedia" isTabular>
            {clip.bestScore}
          </Text>
        </Row>
      )}
      {isCard && (
        <Row style={[styles.badge, styles.durationBadge]}>
          <Text variant="micro" color="onMedia" isTabular>
            {formatDurationMs(clip.durationSec * 1000)}
          </Text>
        </Row>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.soft,
  },
  thumbnail: { borderRadius: RADIUS.small },
  placeholder: { position: 'absolute' },
  badge: {
    position: 'absolute',
    minHeight: 21,
    paddingHorizontal: SPACING.xs + 2,
    borderRadius: RADIUS.small,
    backgroundColor: colors.mediaScrim,
  },
  lockBadge: { top: BADGE_MARGIN, left: BADGE_MARGIN, backgroundColor: colors.gold },
  scoreBadge: { bottom: BADGE_MARGIN, left: BADGE_MARGIN },
  durationBadge: { bottom: BADGE_MARGIN, right: BADGE_MARGIN },
}));
