import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStylesHook, type ColorName } from '@/theme/theme';
import { RADIUS, SPACING } from '@/theme/tokens';

interface Props {
  label: string;
  caption: string;
  icon: IconName;
  iconColor?: ColorName;
  onPress(): void;
}

/** A round button with a caption below it. */
export function FeedAction({ label, caption, icon, iconColor, onPress }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.action}>
      <View style={styles.disc}>
        <Icon name={icon} color={iconColor} size={24} />
      </View>
      <Text variant="micro" isTabular>
        {caption}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  action: { alignItems: 'center', gap: SPACING.xs },
  disc: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.mediaControl,
  },
}));
