import type { ClipSummary } from '@cuebird/domain/clips/clip';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ClipCover } from '@/components/clips/ClipCover';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { useFormat } from '@/i18n/useFormat';

export function SceneLink({ clip }: { clip: ClipSummary }): ReactElement {
  const navigation = useNavigation();
  const { formatDurationMs } = useFormat();
  return (
    <ListCard>
      <ListRow
        leading={<ClipCover clip={clip} variant="thumbnail" width={104} />}
        title={clip.title}
        subtitle={`${clip.level} · ${formatDurationMs(clip.durationSec * 1000)}`}
        onPress={() => navigation.navigate('ClipDetail', { clipId: clip.id })}
      />
    </ListCard>
  );
}
