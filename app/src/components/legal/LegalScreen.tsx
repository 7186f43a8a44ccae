import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/i18n/useFormat';
import type { ScreenProps } from '@/navigation/routes';

import privacy from './privacy.json';
import terms from './terms.json';

/** Also opens from the sign-in screen, so it uses no account. */
export function LegalScreen({ route }: Pick<ScreenProps<'Legal'>, 'route'>): ReactElement {
  const { t } = useTranslation('me');
  const { selectText, formatDate } = useFormat();
  const { title, summary, sections, updatedOn } =
    route.params.document === 'privacy' ? privacy : terms;
  const date = formatDate(updatedOn, { year: 'numeric', month: 'long', day: 'numeric' });
  return (
    <Screen title={selectText(title)}>
      <Card tint="primary" gap="sm">
        <Text variant="label" color="accent">
          {t('legal.summary')}
        </Text>
        <Text variant="section">{selectText(summary)}</Text>
      </Card>
      {sections.map(({ heading, paragraphs }) => (
        <Card key={heading.en} gap="sm">
          <Text role="heading" variant="row">
            {selectText(heading)}
          </Text>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph.en} selectable>
              {selectText(paragraph)}
            </Text>
          ))}
        </Card>
      ))}
      <Text variant="caption" color="muted" align="center">
        {t('legal.updated', { date })}
      </Text>
    </Screen>
  );
}
