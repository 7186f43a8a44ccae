import { countCorrect, type Correction } from '@cuebird/domain/lessons/levelTest';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/SegmentedControl';

import { CorrectionCard } from './CorrectionCard';

export function CorrectionList({ corrections }: { corrections: Correction[] }): ReactElement {
  const { t } = useTranslation('levelTest');
  const missedCount = corrections.length - countCorrect(corrections);
  const [showsAll, setShowsAll] = useState(missedCount === 0);

  return (
    <>
      {missedCount > 0 && missedCount < corrections.length && (
        <SegmentedControl
          options={[
            { value: false, label: t('result.missed', { count: missedCount }) },
            { value: true, label: t('result.all', { count: corrections.length }) },
          ]}
          value={showsAll}
          onChange={setShowsAll}
        />
      )}
      {corrections.map(
        (correction, index) =>
          (showsAll || correction.outcome !== 'correct') && (
            <CorrectionCard key={index} itemNumber={index + 1} correction={correction} />
          ),
      )}
    </>
  );
}
