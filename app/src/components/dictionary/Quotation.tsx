import type { Translations } from '@cuebird/domain/languages';
import type { ReactElement, ReactNode } from 'react';

import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/i18n/useFormat';
import { createStylesHook } from '@/theme/theme';
import { RADIUS, SPACING } from '@/theme/tokens';

interface Props {
  label: string;
  children: ReactNode;
  translations: Translations;
  trailing?: ReactNode;
}

/** A sentence that uses a word, with its translation. */
export function Quotation({ label, children, translations, trailing }: Props): ReactElement {
  const styles = useStyles();
  const translation = useFormat().selectTranslation(translations);
  return (
    <Row gap="sm" style={styles.quotation}>
      <Column fill gap="xs">
        <Text variant="label" color="muted" numberOfLines={1}>
          {label}
        </Text>
        <Text>{children}</Text>
        {translation ? (
          <Text variant="caption" color="muted">
            {translation}
          </Text>
        ) : null}
      </Column>
      {trailing}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  quotation: { padding: SPACING.md, borderRadius: RADIUS.card, backgroundColor: colors.inset },
}));
