import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';

import { useMembershipQuery } from '@/data/membership';
import { useProfile } from '@/data/profile';
import type { ScreenProps } from '@/navigation/routes';

import { MembershipView } from './MembershipView';

function openUnlockedClip(navigation: ScreenProps<'Paywall'>['navigation'], clipId: string): void {
  const previousParams = navigation.getState().routes.at(-2)?.params ?? {};
  if ('clipId' in previousParams && previousParams.clipId === clipId) navigation.goBack();
  else navigation.replace('ClipDetail', { clipId });
}

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>): ReactElement {
  const { clipId, episodeId } = route.params ?? {};
  const isFocused = useIsFocused();
  const profile = useProfile();
  const membership = useMembershipQuery();
  // The cache can still say isMember after the lapse that led here.
  const isUnlocked =
    membership.isFetchedAfterMount && membership.data?.isMember === true && profile.isMember;

  useEffect(() => {
    if (!isUnlocked || !isFocused) return;
    if (clipId) openUnlockedClip(navigation, clipId);
    else if (episodeId) navigation.replace('Player', { episodeId });
  }, [clipId, episodeId, isFocused, isUnlocked, navigation]);

  return <MembershipView onDone={navigation.goBack} />;
}
