import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useCoverSource } from '@/hooks/useCoverSource';
import { createStylesHook } from '@/theme/theme';

const BLUR_RADIUS = 32;

/** Fills its parent with a blurred, dimmed cover, behind a video that does not fill it. */
export function ClipBackdrop({ coverUrl }: { coverUrl: string | null }): ReactElement {
  const styles = useStyles();
  const coverSource = useCoverSource(coverUrl);
  return (
    <View style={styles.backdrop}>
      {coverSource && (
        <Image
          source={coverSource}
          accessibilityLabel=""
          blurRadius={BLUR_RADIUS}
          style={styles.image}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  backdrop: { position: 'absolute', inset: 0, overflow: 'hidden', backgroundColor: colors.media },
  image: { position: 'absolute', inset: -2 * BLUR_RADIUS, opacity: 0.45 },
}));
