import { IDENTITIES, type Identity } from '@cuebird/domain/accounts/profile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { OptionList } from '@/components/ui/OptionList';

const ICONS: Record<Identity, IconName> = {
  primarySchool: 'balloon',
  middleSchool: 'pencil',
  highSchool: 'library',
  university: 'school',
  workingAdult: 'briefcase',
};

export function IdentityPicker(props: {
  value: Identity | null;
  onChange(identity: Identity): void;
}): ReactElement {
  const { t } = useTranslation('account');
  return (
    <OptionList
      options={IDENTITIES.map((value) => ({
        value,
        title: t(`identities.${value}`),
        icon: ICONS[value],
      }))}
      {...props}
    />
  );
}
