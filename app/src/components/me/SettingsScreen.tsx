import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StorageRow } from '@/components/listen/StorageRow';
import { ReminderSetting } from '@/components/study-plan/ReminderSetting';
import { Card } from '@/components/ui/Card';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/data/profile';
import { useSettingsStore, type Settings } from '@/storage/deviceStores';

// Each language has its own name, so that a learner can find it from the other.
const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'zh', label: '简体中文' },
] as const;
const APPEARANCES: Settings['appearance'][] = ['system', 'light', 'dark'];

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['me', 'account']);
  const navigation = useNavigation();
  const { recipient } = useProfile();
  const settings = useSettingsStore();
  return (
    <Screen title={t('rows.Settings')}>
      <Card>
        <Text variant="row">{t('settings.language')}</Text>
        <SegmentedControl<Settings['language']>
          options={[{ value: 'system', label: t('settings.system') }, ...LANGUAGE_OPTIONS]}
          value={settings.language}
          onChange={(language) => useSettingsStore.setState({ language })}
        />
      </Card>
      <Card>
        <Text variant="row">{t('settings.appearance')}</Text>
        <SegmentedControl
          options={APPEARANCES.map((value) => ({ value, label: t(`settings.${value}`) }))}
          value={settings.appearance}
          onChange={(appearance) => useSettingsStore.setState({ appearance })}
        />
      </Card>
      <ReminderSetting />
      <ListCard>
        <StorageRow onPress={() => navigation.navigate('Storage')} />
        <ListRow title={t('settings.account')} subtitle={recipient} icon="person" />
      </ListCard>
      <ListCard>
        <ListRow
          title={t('account:signIn.terms')}
          icon="document-text"
          tint="neutral"
          onPress={() => navigation.navigate('Legal', { document: 'terms' })}
        />
        <ListRow
          title={t('account:signIn.privacy')}
          icon="lock-closed"
          tint="neutral"
          onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
        />
        <ListRow
          title={t('rows.Licences')}
          icon="ribbon"
          tint="neutral"
          onPress={() => navigation.navigate('Licences')}
        />
      </ListCard>
      <Text variant="caption" color="muted" align="center">
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
