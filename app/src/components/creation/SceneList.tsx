import type { UploadOutput } from '@cuebird/domain/uploads/upload';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useAccount } from '@/hooks/useAccount';
import { useFormat } from '@/i18n/useFormat';

import { Thumbnail } from './Thumbnail';
import { TYPE_APPEARANCES } from './uploadAppearance';

export function SceneList({ outputs }: { outputs: UploadOutput[] }): ReactElement {
  const { t } = useTranslation('uploads');
  const { formatDurationMs } = useFormat();
  const { api } = useAccount();
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title={t('detail.scenes')} />
      <ListCard>
        {outputs.map((output, index) => (
          <ListRow
            key={output.id}
            title={t('sceneNumber', { number: index + 1 })}
            subtitle={[
              `${formatDurationMs(output.startMs)} – ${formatDurationMs(output.endMs)}`,
              t('lineCount', { count: output.lineCount }),
            ].join(' · ')}
            leading={
              <Thumbnail
                uri={output.coverUrl && api.resolveUrl(output.coverUrl)}
                width={66}
                {...TYPE_APPEARANCES.video}
              />
            }
            onPress={() => navigation.navigate('ClipDetail', { clipId: output.id })}
          />
        ))}
      </ListCard>
    </>
  );
}
