import type { Episode } from '@cuebird/domain/listen/episode';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { SPACING } from '@/theme/tokens';

import { EpisodeHeading } from './EpisodeHeading';
import { PlayerControls } from './PlayerControls';
import { Transcript } from './Transcript';

interface Props {
  episode: Episode;
  onSpeedPress(): void;
}

export function PlayerBody({ episode, onSpeedPress }: Props): ReactElement {
  const { width, height } = useWindowDimensions();
  const heading = <EpisodeHeading episode={episode} />;
  const transcript = <Transcript key={episode.id} episode={episode} />;
  const controls = <PlayerControls episode={episode} onSpeedPress={onSpeedPress} />;
  if (width <= height) {
    return (
      <>
        {heading}
        {transcript}
        {controls}
      </>
    );
  }
  return (
    <Row fill gap="lg" align="stretch" style={styles.landscape}>
      <Column gap="lg" justify="center" style={styles.controlPane}>
        {heading}
        {controls}
      </Column>
      <Column fill>{transcript}</Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  landscape: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  controlPane: { width: '42%', minWidth: 340 },
});
