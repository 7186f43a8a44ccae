import type { WordScene } from '@cuebird/domain/dictionary/word';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/theme/tokens';

import { WordSceneVideo } from './WordSceneVideo';

export function SceneFrame({ scene }: { scene: WordScene }): ReactElement {
  return (
    <View style={styles.frame}>
      <WordSceneVideo scene={scene} playsOnMount={false} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: RADIUS.card, overflow: 'hidden' } });
