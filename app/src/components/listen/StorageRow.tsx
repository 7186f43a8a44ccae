import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useAccountStore } from '@/hooks/useAccount';
import { useFormat } from '@/i18n/useFormat';
import { downloadsStore, summarizeDownloads } from '@/storage/listenStores';

export function StorageRow({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation('listen');
  const { formatBytes } = useFormat();
  const { count, byteCount } = useAccountStore(downloadsStore, summarizeDownloads);
  const summary = `${t('episodeCount', { count })} · ${formatBytes(byteCount)}`;
  return (
    <ListRow
      title={t('storage.title')}
      subtitle={count > 0 ? summary : t('storage.none')}
      icon="download"
      onPress={onPress}
    />
  );
}
