import type { Phrase } from '@cuebird/domain/lessons/lesson';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { useLayout } from '@/hooks/useLayout';
import { SPACING } from '@/theme/tokens';

import { PhraseText } from './PhraseText';

const PHONE_VARIANTS = { tile: 'headline', row: 'section' } as const;
const TABLET_VARIANTS = { tile: 'title', row: 'headline' } as const;

interface Props {
  phrase: Phrase;
  /** A tile centres a letter or a word; a row suits a sentence. */
  layout: 'tile' | 'row';
  /** Absent when the device has no voice. */
  onHear?(speech: string): void;
}

export function PhraseCard({ phrase, layout, onHear }: Props): ReactElement {
  const { t } = useTranslation('lessons');
  const variants = useLayout().isTablet ? TABLET_VARIANTS : PHONE_VARIANTS;
  const isTile = layout === 'tile';
  const content = (
    <>
      <Column fill={!isTile}>
        <PhraseText
          phrase={phrase}
          variant={variants[layout]}
          align={isTile ? 'center' : undefined}
        />
      </Column>
      {onHear && <Icon name="volume-medium" color="primary" />}
    </>
  );
  if (!onHear)
    return (
      <Card gap="xs" style={styles[layout]}>
        {content}
      </Card>
    );
  return (
    <Card
      gap="xs"
      style={styles[layout]}
      label={t('hear', { text: phrase.text })}
      onPress={() => onHear(phrase.speech)}
    >
      {content}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.md },
});
