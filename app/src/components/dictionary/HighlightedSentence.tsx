import type { TextRange } from '@cuebird/domain/dictionary/headwordRange';
import type { ReactElement } from 'react';

import { Text, type TextProps } from '@/components/ui/Text';
import type { ColorName } from '@/theme/theme';

interface Props extends TextProps {
  text: string;
  highlight: TextRange | null;
  highlightColor: ColorName;
}

export function HighlightedSentence({
  text,
  highlight,
  highlightColor,
  ...textProps
}: Props): ReactElement {
  if (!highlight) return <Text {...textProps}>{text}</Text>;
  const { startOffset, endOffset } = highlight;
  return (
    <Text {...textProps}>
      {text.slice(0, startOffset)}
      <Text variant={textProps.variant} weight="bold" color={highlightColor}>
        {text.slice(startOffset, endOffset)}
      </Text>
      {text.slice(endOffset)}
    </Text>
  );
}
