import type { ClipSummary } from '@cuebird/domain/clips/clip';
import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ClipCover } from '@/components/clips/ClipCover';
import { Avatar } from '@/components/ui/Avatar';
import { Column } from '@/components/ui/Column';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useClipQuery } from '@/data/clips';
import { useLayout } from '@/hooks/useLayout';
import { useFormat } from '@/i18n/useFormat';
import { SPACING } from '@/theme/tokens';

interface Props {
  clip: ClipSummary;
  showsLines?: boolean;
  /** The lines of other speakers are muted. */
  ownSpeaker?: string;
}

/** The clip of a contest, joint dub or published work, with its lines. */
export function SceneCard({ clip, showsLines = true, ownSpeaker }: Props): ReactElement {
  const navigation = useNavigation();
  const { isTablet } = useLayout();
  const { formatDurationMs, selectTranslation } = useFormat();
  const { lines = [], speakers = [] } = useClipQuery(clip.id).data ?? {};
  return (
    <ListCard>
      <ListRow
        leading={<ClipCover clip={clip} variant="thumbnail" width={isTablet ? 200 : 104} />}
        title={clip.title}
        subtitle={compact([
          selectTranslation(clip.titleTranslations),
          clip.level,
          formatDurationMs(clip.durationSec * 1000),
        ]).join(' · ')}
        onPress={() => navigation.navigate('ClipDetail', { clipId: clip.id })}
      />
      {showsLines &&
        lines.map(({ index, speaker, text }) => {
          const isOwnLine = ownSpeaker === undefined || speaker === ownSpeaker;
          return (
            <Row key={index} gap="md" style={styles.line}>
              <Avatar
                avatarId={speakers.find(({ name }) => name === speaker)?.avatarId ?? null}
                size={32}
              />
              <Column fill>
                {speaker !== '' && (
                  <Text variant="caption" weight="semibold" color={isOwnLine ? 'accent' : 'muted'}>
                    {speaker}
                  </Text>
                )}
                <Text
                  weight={isOwnLine ? 'medium' : 'regular'}
                  color={isOwnLine ? 'text' : 'muted'}
                >
                  {text}
                </Text>
              </Column>
            </Row>
          );
        })}
    </ListCard>
  );
}

const styles = StyleSheet.create({ line: { paddingVertical: SPACING.sm } });
