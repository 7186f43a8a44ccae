import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Column } from '@/components/ui/Column';
import { Mascot } from '@/components/ui/Mascot';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLayout } from '@/hooks/useLayout';
import type { AppServices } from '@/services/appServices';
import { createStylesHook } from '@/theme/theme';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

import { RecipientForm } from './RecipientForm';

interface Props {
  services: AppServices;
  hasSessionExpired: boolean;
  onCodeSent(recipient: string): void;
}

export function SignInScreen({ services, hasSessionExpired, onCodeSent }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { isShort } = useLayout();
  return (
    <SafeAreaView style={styles.screen}>
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Column gap="xl" justify="center" style={styles.main}>
            <Column gap="sm" align="center">
              <Mascot size={isShort ? 120 : 200} />
              <Text role="heading" variant="display">
                Cuebird
              </Text>
              <Text variant="row" weight="regular" color="muted" align="center">
                {t('signIn.tagline')}
              </Text>
            </Column>
            {hasSessionExpired && <Notice message={t('signIn.expired')} />}
            <RecipientForm services={services} onCodeSent={onCodeSent} />
          </Column>
          <Row wrap justify="center" style={styles.consent}>
            <Text variant="caption" color="muted">
              {t('signIn.consent')}
            </Text>
            {(['terms', 'privacy'] as const).map((document) => (
              <Touchable
                key={document}
                role="link"
                label={t(`signIn.${document}`)}
                style={styles.link}
                onPress={() => navigation.navigate('Legal', { document })}
              >
                <Text variant="caption" color="muted" style={styles.linkText}>
                  {t(`signIn.${document}`)}
                </Text>
              </Touchable>
            ))}
          </Row>
        </ScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.card },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    paddingHorizontal: SPACING.xl,
  },
  main: { flexGrow: 1, paddingVertical: SPACING.lg },
  consent: { columnGap: SPACING.sm },
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  linkText: { textDecorationLine: 'underline' },
}));
