import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { StreakPill } from '@/components/study-plan/StreakPill';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useHomeQuery } from '@/data/discovery';
import { useProfile } from '@/data/profile';
import { useAccount } from '@/hooks/useAccount';

import { HomeRows } from './HomeRows';
import { HomeSkeleton } from './HomeSkeleton';
import { TodayCards } from './TodayCards';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation(['discovery', 'common']);
  const navigation = useNavigation();
  const { queryClient } = useAccount();
  const { displayName, learnLang, cefrLevel } = useProfile();
  const homeQuery = useHomeQuery();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  return (
    <Screen
      headerKind="large"
      contentWidth="wide"
      eyebrow={compact([t(`common:languages.${learnLang}`), cefrLevel]).join(' · ')}
      title={t('home.greeting', { name: displayName })}
      headerRight={
        <>
          <IconButton
            label={t('browse.search')}
            icon="search"
            variant="card"
            onPress={() => navigation.navigate('Browse', { focusesSearch: true })}
          />
          <StreakPill />
        </>
      }
      scrollRef={scrollRef}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      <TodayCards nextSeries={homeQuery.data?.series.at(0)} />
      <QueryView query={homeQuery} skeleton={<HomeSkeleton />}>
        {(home) => <HomeRows home={home} />}
      </QueryView>
    </Screen>
  );
}
