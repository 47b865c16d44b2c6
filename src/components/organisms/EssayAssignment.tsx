import { useTranslation } from 'react-i18next';

import type { EssayPrompt } from '../../domain/types';
import { Card } from '../atoms/Card';
import { Stack } from '../atoms/Layout';
import { Text } from '../atoms/Text';
import { Paragraphs } from '../molecules/Paragraphs';
import { SectionHeading } from '../molecules/SectionHeading';

/** The task, facts and authorities of an essay, for a parent that scrolls. */
export function EssayAssignment({ prompt }: { prompt: EssayPrompt }) {
  const { t } = useTranslation();
  return (
    <Stack>
      <SectionHeading title={t('essays.assignment.task')} />
      <Card>
        <Paragraphs text={prompt.task} />
      </Card>
      <SectionHeading title={t('essays.assignment.facts')} />
      <Card>
        <Paragraphs text={prompt.facts} />
      </Card>
      {prompt.authorities.length > 0 && (
        <SectionHeading title={t('essays.assignment.authorities')} />
      )}
      {prompt.authorities.map(({ title, text }) => (
        <Card key={title}>
          <Text role="heading" variant="label" color="info">
            {title}
          </Text>
          <Paragraphs text={text} />
        </Card>
      ))}
    </Stack>
  );
}
