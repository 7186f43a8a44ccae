import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useAccount } from '@/hooks/useAccount';
import { testBuilderStore, type TestForm } from '@/storage/testBuilderStore';

/** Opens the Test Builder with some of its fields set. It stands beside a primary action. */
export function TestMeButton({ fields }: { fields: Partial<TestForm> }): ReactElement {
  const { t } = useTranslation('wordBooks');
  const navigation = useNavigation();
  const { getStore } = useAccount();

  function openTestBuilder(): void {
    getStore(testBuilderStore).setState(fields);
    navigation.navigate('TestBuilder');
  }

  return (
    <Button label={t('testMe')} variant="soft" style={styles.button} onPress={openTestBuilder} />
  );
}

const styles = StyleSheet.create({ button: { minWidth: '32%' } });
