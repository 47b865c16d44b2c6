import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useTranslation } from 'react-i18next';

import { Text } from '../../components/atoms/Text';
import { EmptyState } from '../../components/molecules/EmptyState';
import { ScreenHeader } from '../../components/molecules/ScreenHeader';
import { NoContent } from '../../components/organisms/NoContent';
import { Screen } from '../../components/templates/Screen';
import { isFormatSupported } from '../../domain/exams/mockExam';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCatalog, useSetting } from '../../hooks/useStores';
import { FormatCard } from './FormatCard';

function FormatList() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const catalog = useCatalog();
  const { examFormatId } = useSetting('profile');
  const formats = catalog.examFormats.filter(isFormatSupported);
  if (catalog.sets.length === 0) return <NoContent />;
  if (formats.length === 0) {
    return (
      <EmptyState
        icon={ClipboardList}
        title={t('exams.mock.emptyTitle')}
        message={t('exams.mock.emptyMessage')}
        action={{ label: t('exams.home.build'), onPress: () => navigation.replace('ExamBuilder') }}
      />
    );
  }
  return (
    <>
      <Text color="textMuted">{t('exams.mock.intro')}</Text>
      {formats.map((format) => (
        <FormatCard key={format.id} format={format} isGoal={format.id === examFormatId} />
      ))}
      <Text variant="caption" color="textMuted" align="center">
        {t('exams.mock.disclaimer')}
      </Text>
    </>
  );
}

export function MockExamsScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('exams.mock.title')} />}>
      <FormatList />
    </Screen>
  );
}
