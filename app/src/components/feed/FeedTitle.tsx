import type { ClipSummary } from '@cuebird/domain/clips/clip';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

/** The clip's title and level, which lead to Clip Detail. */
export function FeedTitle({ clip }: { clip: ClipSummary }): ReactElement {
  const { t } = useTranslation('discovery');
  const navigation = useNavigation();
  return (
    <Touchable
      role="link"
      label={t('feed.details', { title: clip.title })}
      onPress={() => navigation.navigate('ClipDetail', { clipId: clip.id })}
      style={styles.link}
    >
      <Text variant="label" color="accent" numberOfLines={1}>
        {clip.title} · {clip.level}
      </Text>
      <Icon name="chevron-forward" color="accent" size={12} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: -SPACING.lg,
  },
});
