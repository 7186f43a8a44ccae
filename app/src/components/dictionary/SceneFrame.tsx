import type { WordScene } from '@cuebird/domain/dictionary/word';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { WordSceneVideo } from '@/components/word-plan/WordSceneVideo';
import { RADIUS } from '@/theme/tokens';

export function SceneFrame({ scene }: { scene: WordScene }): ReactElement {
  return (
    <View style={styles.frame}>
      <WordSceneVideo scene={scene} playsOnMount={false} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: RADIUS.card, overflow: 'hidden' } });
