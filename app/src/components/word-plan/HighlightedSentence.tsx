import type { ReactElement } from 'react';

import { Text, type TextProps } from '@/components/ui/Text';
import type { ColorName } from '@/theme/theme';

interface Props extends TextProps {
  text: string;
  /** UTF-16 offsets into text. A negative startOffset highlights nothing. */
  highlight: { startOffset: number; endOffset: number };
  highlightColor: ColorName;
}

export function HighlightedSentence({
  text,
  highlight: { startOffset, endOffset },
  highlightColor,
  ...textProps
}: Props): ReactElement {
  if (startOffset < 0) return <Text {...textProps}>{text}</Text>;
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
