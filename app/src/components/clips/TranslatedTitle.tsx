import type { Translations } from '@cuebird/domain/languages';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/i18n/useFormat';
import { SPACING } from '@/theme/tokens';

interface Props {
  title: string;
  translations: Translations;
}

export function TranslatedTitle({ title, translations }: Props): ReactElement {
  const translation = useFormat().selectTranslation(translations);
  return (
    <Row wrap align="baseline" style={styles.row}>
      <Text role="heading" variant="headline" weight="extrabold">
        {title}
      </Text>
      {translation ? <Text color="muted">{translation}</Text> : null}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { columnGap: SPACING.sm } });
