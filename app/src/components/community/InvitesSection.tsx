import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { JointDubList } from '@/components/joint-dubs/JointDubList';
import { SegmentedControl } from '@/components/ui/SegmentedControl';

import { InboxList } from './InboxList';

const LIST_NAMES = ['inbox', 'jointDubs'] as const;

export function InvitesSection(): ReactElement {
  const { t } = useTranslation('community');
  const [listName, setListName] = useState<(typeof LIST_NAMES)[number]>('inbox');
  const header = (
    <SegmentedControl
      options={LIST_NAMES.map((value) => ({ value, label: t(`${value}.listTitle`) }))}
      value={listName}
      onChange={setListName}
    />
  );
  return listName === 'inbox' ? <InboxList header={header} /> : <JointDubList header={header} />;
}
