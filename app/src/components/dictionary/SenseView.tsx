import type { Sense } from '@cuebird/domain/dictionary/word';
import { selectMeaning } from '@cuebird/domain/dictionary/wordText';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/i18n/useFormat';
import { createStylesHook } from '@/theme/theme';
import { RADIUS, SPACING } from '@/theme/tokens';

/** A part of speech, its meaning in the interface language, and the meaning in the other one. */
export function SenseView({ sense }: { sense: Sense }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('wordBooks');
  const meaning = selectMeaning(sense.meaning, useFormat().language);
  const otherMeaning = Object.values(sense.meaning).find((text) => text !== meaning);
  return (
    <Row gap="sm" align="flex-start">
      {sense.partOfSpeech && (
        <View style={styles.partOfSpeech}>
          <Text variant="caption" weight="semibold" color="accent">
            {t(`partsOfSpeech.${sense.partOfSpeech}`)}
          </Text>
        </View>
      )}
      <Column fill gap="xs">
        <Text style={styles.meaning}>{meaning}</Text>
        {otherMeaning ? <Text color="muted">{otherMeaning}</Text> : null}
      </Column>
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  partOfSpeech: {
    minWidth: 52,
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.soft,
  },
  meaning: { fontSize: 17, lineHeight: 24 },
}));
