import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';

export function ConsentNote(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();

  function renderLink(document: 'terms' | 'privacy'): ReactElement {
    return (
      <Touchable
        role="link"
        label={t(`signIn.${document}`)}
        style={styles.link}
        onPress={() => navigation.navigate('Legal', { document })}
      >
        <Text variant="caption" color="muted" align="center" style={styles.linkText}>
          {t(`signIn.${document}`)}
        </Text>
      </Touchable>
    );
  }

  return (
    <Column align="center">
      <Text variant="caption" color="muted">
        {t('signIn.consent')}
      </Text>
      <Row gap="xs" align="flex-start">
        {renderLink('terms')}
        <Text variant="caption" color="muted">
          {t('signIn.and')}
        </Text>
        {renderLink('privacy')}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  link: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  linkText: { textDecorationLine: 'underline' },
});
