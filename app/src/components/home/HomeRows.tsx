import type { ClipKind, ClipSummary } from '@cuebird/domain/clips/clip';
import type { Home } from '@cuebird/domain/discovery/endpoints';
import { useNavigation } from '@react-navigation/native';
import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLayout } from '@/hooks/useLayout';
import { SPACING } from '@/theme/tokens';

import { ClipRow } from './ClipRow';
import { FeedRow } from './FeedRow';
import { LessonLinks } from './LessonLinks';
import { SeriesRow } from './SeriesRow';

type RowKind = ClipKind | 'liked';

/** The rows of one group sit side by side on a wide screen. */
const ROW_GROUPS: RowKind[][] = [['series', 'song'], ['feed'], ['dub', 'vocab'], ['book', 'liked']];
const MIN_ROW_WEIGHT = 2;
const MAX_ROW_WEIGHT = 3;

function listRowClips(home: Home, kind: RowKind): ClipSummary[] {
  if (kind === 'liked') return home.likedClips;
  if (kind === 'series') return home.series.map((series) => series.nextEpisode);
  return home.rows.find((row) => row.kind === kind)?.clips ?? [];
}

export function HomeRows({ home }: { home: Home }): ReactElement {
  const { t } = useTranslation('discovery');
  const navigation = useNavigation();
  const { isSplit } = useLayout();
  const groups = ROW_GROUPS.map((kinds) =>
    kinds
      .map((kind) => ({ kind, clips: listRowClips(home, kind) }))
      .filter((row) => row.clips.length > 0),
  ).filter((rows) => rows.length > 0);

  function renderRow(kind: RowKind, clips: ClipSummary[]): ReactElement {
    if (kind === 'series') return <SeriesRow seriesList={home.series} />;
    return kind === 'feed' ? <FeedRow clips={clips} /> : <ClipRow kind={kind} clips={clips} />;
  }

  if (groups.length === 0) {
    return (
      <EmptyState
        title={t('home.emptyTitle')}
        message={t('home.emptyMessage')}
        action={{ label: t('home.upload'), onPress: () => navigation.navigate('CreationCenter') }}
      />
    );
  }
  return (
    <>
      {groups.map((rows) => (
        <View key={rows[0].kind} style={isSplit ? styles.sideBySide : styles.stacked}>
          {rows.map(({ kind, clips }) => (
            <View
              key={kind}
              style={isSplit && { flex: clamp(clips.length, MIN_ROW_WEIGHT, MAX_ROW_WEIGHT) }}
            >
              {renderRow(kind, clips)}
            </View>
          ))}
        </View>
      ))}
      <Button
        label={t('browse.all')}
        icon="grid-outline"
        variant="card"
        style={styles.browseButton}
        onPress={() => navigation.navigate('Browse')}
      />
      <LessonLinks />
    </>
  );
}

const styles = StyleSheet.create({
  stacked: { gap: SPACING.md },
  sideBySide: { flexDirection: 'row', gap: 2 * SPACING.lg },
  browseButton: { marginTop: SPACING.sm },
});
