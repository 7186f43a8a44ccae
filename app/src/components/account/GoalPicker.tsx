import { GOALS, type Goal } from '@cuebird/domain/accounts/profile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { OptionList } from '@/components/ui/OptionList';

const ICONS: Record<Goal, IconName> = {
  conversation: 'chatbubbles',
  exams: 'ribbon',
  travel: 'airplane',
  work: 'business',
  entertainment: 'film',
};

export function GoalPicker(props: {
  value: Goal | null;
  onChange(goal: Goal): void;
}): ReactElement {
  const { t } = useTranslation('account');
  return (
    <OptionList
      options={GOALS.map((value) => ({ value, title: t(`goals.${value}`), icon: ICONS[value] }))}
      {...props}
    />
  );
}
