import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Flag from 'lucide-react-native/icons/flag';
import Layers from 'lucide-react-native/icons/layers';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/atoms/Card';
import { Row, Stack } from '../../components/atoms/Layout';
import { RowTile } from '../../components/atoms/RowTile';
import { Text } from '../../components/atoms/Text';
import { FigureRow } from '../../components/molecules/FigureRow';
import { HeroCard } from '../../components/molecules/HeroCard';
import { ScreenHeader } from '../../components/molecules/ScreenHeader';
import { SectionHeading } from '../../components/molecules/SectionHeading';
import { Screen } from '../../components/templates/Screen';
import { UnavailableScreen } from '../../components/templates/UnavailableScreen';
import { isFormatSupported, measureFormat } from '../../domain/exams/mockExam';
import { useDurationText } from '../../hooks/useExams';
import { useCatalog } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/types';
import { AreaMix } from './AreaMix';
import { MockExamFooter } from './MockExamFooter';
import { FormatSectionList } from './FormatSectionList';

const RULES = [
  { name: 'sections', icon: Layers },
  { name: 'timer', icon: Timer },
  { name: 'flags', icon: Flag },
  { name: 'results', icon: ClipboardCheck },
] as const;

export function MockExamIntroScreen({ route }: ScreenProps<'MockExamIntro'>) {
  const { t } = useTranslation();
  const getDurationText = useDurationText();
  const format = useCatalog().examFormats.find(({ id }) => id === route.params.formatId);
  if (!format || !isFormatSupported(format)) {
    return (
      <UnavailableScreen
        title={t('exams.mock.removedTitle')}
        message={t('exams.mock.removedMessage')}
      />
    );
  }
  const { questionCount, timeLimitMin } = measureFormat(format);
  const isSectioned = format.sections.length > 1;
  const rules = RULES.filter(({ name }) => isSectioned || name !== 'sections');

  return (
    <Screen
      header={<ScreenHeader title={t('exams.mockExam')} />}
      footer={<MockExamFooter format={format} />}
    >
      <HeroCard>
        <Stack gap="xs">
          <Text role="heading" variant="figure">
            {format.name}
          </Text>
          <Text variant="caption" color="textMuted">
            {format.description}
          </Text>
        </Stack>
        <FigureRow
          figures={[
            { label: t('exams.builder.questions'), value: questionCount },
            { label: t('exams.mock.time'), value: getDurationText(timeLimitMin) },
            ...(isSectioned
              ? [{ label: t('exams.mock.sections'), value: format.sections.length }]
              : []),
          ]}
        />
      </HeroCard>
      {isSectioned && <FormatSectionList sections={format.sections} />}
      <SectionHeading title={t('exams.mock.rulesTitle')} />
      {/* Lets a keyboard scroll the page, which has no other control. */}
      <Card tabIndex={0}>
        {rules.map(({ name, icon }) => (
          <Row key={name} gap="md">
            <RowTile icon={icon} size={32} />
            <Stack isFlexible>
              <Text>{t(`exams.mock.rules.${name}`)}</Text>
            </Stack>
          </Row>
        ))}
      </Card>
      {!isSectioned && format.sections[0] && <AreaMix section={format.sections[0]} />}
    </Screen>
  );
}
