import type { ClipKind } from '@cuebird/domain/clips/clip';
import { CEFR_LEVELS, type CefrLevel } from '@cuebird/domain/languages';
import { union } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { Column } from '@/components/ui/Column';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { useClipPages } from '@/data/discovery';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { ScreenProps } from '@/navigation/routes';
import { SPACING } from '@/theme/tokens';

import { ClipBrowser } from './ClipBrowser';

const KINDS: ClipKind[] = ['series', 'song', 'feed', 'dub', 'vocab', 'book'];

export function BrowseScreen({ route }: ScreenProps<'Browse'>): ReactElement {
  const { t } = useTranslation('discovery');
  const initialKind = KINDS.find((kind) => kind === route.params?.kind);
  const [kind, setKind] = useState(initialKind);
  const [level, setLevel] = useState<CefrLevel>();
  const [searchText, setSearchText] = useState('');
  const filters = { kind, level, search: useDebouncedValue(searchText.trim()) };
  const query = useClipPages(filters);
  // The initial kind leads, so that its chip is visible without scrolling.
  const orderedKinds = initialKind ? union([initialKind], KINDS) : KINDS;

  function clearFilters(): void {
    setKind(undefined);
    setLevel(undefined);
    setSearchText('');
  }

  return (
    <ClipBrowser
      title={t('browse.title')}
      query={query}
      filterKey={JSON.stringify(filters)}
      filters={
        <Column gap="xs" style={styles.filters}>
          <SearchField
            label={t('browse.searchHint')}
            value={searchText}
            onChangeText={setSearchText}
            autoFocus={route.params?.focusesSearch}
          />
          <Column>
            <ChipGroup
              options={[
                { value: undefined, label: t('browse.allKinds') },
                ...orderedKinds.map((value) => ({ value, label: t(`kinds.${value}`) })),
              ]}
              value={kind}
              onChange={setKind}
            />
            <ChipGroup
              options={[
                { value: undefined, label: t('browse.allLevels') },
                ...CEFR_LEVELS.map((value) => ({ value, label: value })),
              ]}
              value={level}
              onChange={setLevel}
            />
          </Column>
        </Column>
      }
      emptyState={
        <EmptyState
          pose="puzzled"
          title={t('browse.emptyTitle')}
          message={t('browse.emptyMessage')}
          action={{ label: t('browse.reset'), onPress: clearFilters }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ filters: { paddingHorizontal: SPACING.lg } });
