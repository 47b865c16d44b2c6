import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { CardSegment, ListCard } from '../../components/atoms/Card';
import { Stack } from '../../components/atoms/Layout';
import { Text } from '../../components/atoms/Text';
import { ListRow } from '../../components/molecules/ListRow';
import { TabHeader } from '../../components/molecules/ScreenHeader';
import { SectionHeading } from '../../components/molecules/SectionHeading';
import { RunningExamCard } from '../../components/organisms/RunningExamCard';
import { Screen, useContentStyle } from '../../components/templates/Screen';
import { LIST_WINDOW } from '../../config/listWindow';
import { PRACTICE_TARGET_PCT } from '../../domain/exams/results';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRunningExam } from '../../hooks/useExams';
import { useSummary } from '../../hooks/useStores';
import { spacing } from '../../theme';
import { BuildCard } from './components/BuildCard';
import { PastExamRow } from './components/PastExamRow';

export function ExamsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const contentStyle = useContentStyle({ isTab: true });
  const summary = useSummary();
  const runningExamId = useRunningExam((exam) => exam.id);
  const exams = useMemo(() => [...summary.exams].reverse(), [summary]);

  const header = (
    <Stack>
      {runningExamId ? <RunningExamCard /> : <BuildCard />}
      <ListCard>
        <ListRow
          icon={ClipboardList}
          title={t('exams.home.mock')}
          subtitle={t('exams.home.mockHint')}
          onPress={() => navigation.navigate('MockExams')}
        />
        <ListRow
          icon={PenLine}
          tone="accent"
          title={t('exams.home.essays')}
          subtitle={t('exams.home.essaysHint')}
          onPress={() => navigation.navigate('Essays')}
        />
      </ListCard>
      <SectionHeading title={t('exams.home.history')} />
    </Stack>
  );

  const targetNote = (
    <Text variant="caption" color="textMuted" align="center" style={styles.note}>
      {t('exams.home.target', { target: PRACTICE_TARGET_PCT })}
    </Text>
  );

  return (
    <Screen isTab isScrollable={false} header={<TabHeader title={t('common.tabs.Exams')} />}>
      <FlatList
        data={exams}
        keyExtractor={(exam) => exam.id}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === exams.length - 1}>
            <PastExamRow exam={item} />
          </CardSegment>
        )}
        {...LIST_WINDOW}
        contentContainerStyle={[contentStyle, styles.list]}
        ListHeaderComponent={header}
        ListFooterComponent={exams.length > 0 ? targetNote : null}
        ListEmptyComponent={
          <CardSegment isFirst isLast>
            <ListRow
              icon={ClipboardCheck}
              tone="neutral"
              title={t('exams.home.emptyHistory')}
              subtitle={t('exams.home.emptyHistoryHint')}
            />
          </CardSegment>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { gap: 0 }, note: { paddingTop: spacing.md } });
