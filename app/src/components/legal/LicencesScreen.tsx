import { openURL } from 'expo-linking';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/i18n/useFormat';
import { showErrorToast } from '@/services/toasts';

import licences from './licences.json';

export function LicencesScreen(): ReactElement {
  const { t } = useTranslation('me');
  const { selectText } = useFormat();
  return (
    <Screen title={t('rows.Licences')}>
      <Notice icon="heart" message={t('licences.introduction')} />
      {licences.map(({ heading, note, sources }) => (
        <Fragment key={heading.en}>
          <SectionHeader title={selectText(heading)} />
          <Text color="muted">{selectText(note)}</Text>
          <ListCard>
            {sources.map(({ name, credit, licence, url }) => (
              <ListRow
                key={name}
                title={name}
                subtitle={`${credit} · ${licence}`}
                onPress={() => void openURL(url).catch(showErrorToast)}
              />
            ))}
          </ListCard>
        </Fragment>
      ))}
    </Screen>
  );
}
