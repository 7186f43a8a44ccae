import { StackActions, useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { DetailPaneContext } from '@/components/ui/SplitView';
import { useAccountStore } from '@/hooks/useAccount';
import { downloadsStore, summarizeDownloads } from '@/storage/listenStores';
import { SPACING } from '@/theme/tokens';

import { EpisodeRow } from '../EpisodeRow';
import { MiniPlayer } from '../MiniPlayer';
import { RemoveDownloadsButtons } from './RemoveDownloadsButtons';
import { StorageSummary } from './StorageSummary';

export function StorageScreen(): ReactElement {
  const { t } = useTranslation('listen');
  const navigation = useNavigation();
  const isInDetailPane = use(DetailPaneContext);
  const { byteCount } = useAccountStore(downloadsStore, summarizeDownloads);
  const episodes = useAccountStore(downloadsStore, ({ downloads }) =>
    downloads.map((download) => download.episode),
  );
  const browseAction = {
    label: t('storage.browse'),
    onPress: () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Listen' })),
  };
  return (
    <Screen
      title={t('storage.title')}
      isScrollable={false}
      toolbar={!isInDetailPane && <MiniPlayer />}
      footer={episodes.length > 0 && <RemoveDownloadsButtons episodes={episodes} />}
    >
      <FlashList
        data={episodes}
        keyExtractor={(episode) => episode.id}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <EpisodeRow episode={item} isInDownloads />
          </View>
        )}
        ListHeaderComponent={<StorageSummary episodeByteCount={byteCount} />}
        ListEmptyComponent={
          <EmptyState
            pose="listening"
            title={t('storage.emptyTitle')}
            message={t('storage.emptyMessage')}
            action={isInDetailPane ? undefined : browseAction}
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  row: { paddingTop: SPACING.md },
});
