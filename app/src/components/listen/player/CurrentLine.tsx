import type { Line, LineWord } from '@cuebird/domain/clips/clip';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LineText } from '@/components/lines/LineText';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useAccountStore } from '@/hooks/useAccount';
import { useFormat } from '@/i18n/useFormat';
import { listenSettingsStore } from '@/storage/listenStores';
import { useTheme } from '@/theme/theme';
import { SPACING, type TextVariant } from '@/theme/tokens';

import { usePlayerState } from '../listenHooks';

interface Props {
  line: Line;
  variant: TextVariant;
  showsSpeaker: boolean;
  onWordPress(word: LineWord): void;
}

export function CurrentLine({ line, variant, showsSpeaker, onWordPress }: Props): ReactElement {
  const { t } = useTranslation('listen');
  const isDark = useTheme().scheme === 'dark';
  const translation = useFormat().selectTranslation(line.translations);
  const showsTranslation = useAccountStore(listenSettingsStore, (state) => state.showsTranslation);
  const isRepeating = usePlayerState((state) => state.repeatedLineIndex !== null);
  const labels = compact([showsSpeaker && line.speaker, isRepeating && t('player.repeating')]);
  return (
    <Card gap="xs" isSelected={isDark} style={styles.card}>
      {labels.length > 0 && (
        <Text variant="label" color="muted">
          {labels.join(' · ')}
        </Text>
      )}
      <LineText
        line={line}
        variant={variant}
        color={isDark ? 'text' : 'accent'}
        onWordPress={onWordPress}
      />
      {showsTranslation && translation ? <Text color="muted">{translation}</Text> : null}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACING.md, marginVertical: SPACING.xs } });
