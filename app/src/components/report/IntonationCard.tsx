import type { LineReport } from '@cuebird/domain/works/report';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';

import { PitchChart } from './PitchChart';

export function IntonationCard({
  lines,
  isSong,
}: {
  lines: LineReport[];
  isSong: boolean;
}): ReactElement | null {
  const { t } = useTranslation('report');
  const [selectedIndex, setSelectedIndex] = useState(0);
  const measuredLines = lines.flatMap(({ line, intonation }, index) =>
    intonation ? { line, intonation, number: index + 1 } : [],
  );
  const selected = measuredLines.at(selectedIndex);
  if (!selected) return null;
  return (
    <Card gap="sm">
      <Row gap="xs">
        <Column fill>
          <Text role="heading" variant="row">
            {t(isSong ? 'melody' : 'dimensions.intonation')}
          </Text>
        </Column>
        <Icon name="ellipse" color="faint" size={11} />
        <Text variant="caption" color="muted">
          {t('original')}
        </Text>
        <Icon name="ellipse" color="primary" size={11} />
        <Text variant="caption" color="muted">
          {t('you')}
        </Text>
      </Row>
      <PitchChart
        label={t('pitchChartLabel', { score: selected.intonation.score })}
        text={selected.line.text}
        words={selected.line.words}
        intonation={selected.intonation}
      />
      {measuredLines.length > 1 && (
        <ChipGroup
          isOnCard
          options={measuredLines.map(({ number }, value) => ({
            value,
            label: t('lineNumber', { number }),
          }))}
          value={selectedIndex}
          onChange={setSelectedIndex}
        />
      )}
    </Card>
  );
}
