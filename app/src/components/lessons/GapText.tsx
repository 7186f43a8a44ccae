import { GAP } from '@cuebird/domain/lessons/lesson';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text, type TextProps } from '@/components/ui/Text';

interface Props extends Omit<TextProps, 'children'> {
  text: string;
  /** Fills the gap. */
  answer?: string;
}

/** A question's text, with its gap drawn as a line or filled in. */
export function GapText({ text, answer, ...textProps }: Props): ReactElement {
  const { t } = useTranslation('lessons');
  const [before, after] = text.split(GAP);
  return (
    <Text {...textProps} accessibilityLabel={text.replace(GAP, answer ?? t('gap'))}>
      {before}
      {after !== undefined && (
        <Text {...textProps} role={undefined} color="primary">
          {answer ?? GAP}
        </Text>
      )}
      {after}
    </Text>
  );
}
