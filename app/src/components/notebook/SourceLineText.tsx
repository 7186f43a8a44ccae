import type { EntrySource } from '@cuebird/domain/notebook/notebookEntry';
import type { ReactElement } from 'react';

import { Text, type TextProps } from '@/components/ui/Text';

/** The line that a word was tapped in, with the word emphasized. */
export function SourceLineText({
  source,
  ...textProps
}: TextProps & { source: EntrySource }): ReactElement {
  const { text, lineWord } = source;
  return (
    <Text {...textProps}>
      {text.slice(0, lineWord.startOffset)}
      <Text variant={textProps.variant} weight="semibold" color="accent">
        {text.slice(lineWord.startOffset, lineWord.endOffset)}
      </Text>
      {text.slice(lineWord.endOffset)}
    </Text>
  );
}
