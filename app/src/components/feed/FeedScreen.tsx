import type { Clip } from '@cuebird/domain/clips/clip';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Scrim } from '@/components/ui/Scrim';
import { useProfile } from '@/data/profile';
import { useActivityTimer } from '@/hooks/useActivityTimer';
import type { ScreenProps } from '@/navigation/routes';
import { createTheme, ThemeContext } from '@/theme/theme';
import { SPACING } from '@/theme/tokens';

import type { PageSize } from './FeedPage';
import { FeedPager } from './FeedPager';
import { useFeed } from './useFeed';
import { WordPickerSheet } from './WordPickerSheet';

const HEADER_SCRIM_OPACITIES = [0.7, 0.55, 0.2, 0];

export function FeedScreen({ route }: ScreenProps<'Feed'>): ReactElement {
  const { t } = useTranslation('discovery');
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { learnLang } = useProfile();
  const darkTheme = useMemo(() => createTheme('dark', learnLang), [learnLang]);
  const feed = useFeed(route.params?.clipId);
  const [pageSize, setPageSize] = useState<PageSize>();
  const [wordPickerClip, setWordPickerClip] = useState<Clip | null>(null);
  useActivityTimer('listening');

  function measurePage({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A covered screen can report an empty layout.
    if (layout.height > 0) setPageSize({ width: layout.width, height: layout.height });
  }

  return (
    <ThemeContext value={darkTheme}>
      {isFocused && <StatusBar style="light" />}
      <View
        onLayout={measurePage}
        style={[styles.screen, { backgroundColor: darkTheme.colors.media }]}
      >
        {pageSize && (
          <FeedPager
            key={pageSize.height}
            feed={feed}
            pageSize={pageSize}
            isCovered={wordPickerClip !== null}
            onAddWord={setWordPickerClip}
          />
        )}
        <View style={[styles.header, { paddingTop: insets.top, paddingHorizontal: insets.left }]}>
          <Scrim opacities={HEADER_SCRIM_OPACITIES} />
          <ScreenHeader title={t('kinds.feed')} />
        </View>
      </View>
      {wordPickerClip && (
        <WordPickerSheet clip={wordPickerClip} onClose={() => setWordPickerClip(null)} />
      )}
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingBottom: 2 * SPACING.xl,
    pointerEvents: 'box-none',
  },
});
