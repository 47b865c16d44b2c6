import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { CardSegment, ListCard } from '../../components/atoms/Card';
import { Stack } from '../../components/atoms/Layout';
import { ScreenHeader } from '../../components/molecules/ScreenHeader';
import { SectionHeading } from '../../components/molecules/SectionHeading';
import { SwitchRow } from '../../components/molecules/SwitchRow';
import { ItemRow } from '../../components/organisms/ItemRow';
import { MasteryCard } from '../../components/organisms/MasteryCard';
import { Screen, useContentStyle } from '../../components/templates/Screen';
import { UnavailableScreen } from '../../components/templates/UnavailableScreen';
import { LIST_WINDOW } from '../../config/listWindow';
import { canOpen } from '../../domain/access';
import { getSetItems } from '../../domain/catalog';
import { getItemStatus, getStats } from '../../domain/itemStats';
import { computeMastery } from '../../domain/mastery';
import { useRuntime } from '../../hooks/useRuntime';
import { useCatalog, useHasPremium, useSetting, useSummary } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/types';
import { KeyRules } from './components/KeyRules';
import { ModeGrid } from './components/ModeGrid';
import { SetTitle } from './components/SetTitle';

export function SetDetailScreen({ route }: ScreenProps<'SetDetail'>) {
  const { t } = useTranslation();
  const { settings } = useRuntime();
  const catalog = useCatalog();
  const { statsByItemId } = useSummary();
  const hasPremium = useHasPremium();
  const includeQuestions = useSetting('includeQuestionsInFlashcards');
  const contentStyle = useContentStyle();
  const set = catalog.setsById.get(route.params.setId);

  if (!set || !canOpen(set, hasPremium)) {
    return (
      <UnavailableScreen
        title={t('setDetail.unavailable.title')}
        message={t('setDetail.unavailable.message')}
      />
    );
  }

  const items = getSetItems(catalog, set.id);
  const mastery = computeMastery(items, statsByItemId);
  const overview = (
    <Stack>
      <SetTitle set={set} lastAnsweredAt={mastery.lastAnsweredAt} />
      <MasteryCard mastery={mastery} />
      <ModeGrid setId={set.id} />
      {items.some((item) => item.kind !== 'term') && (
        <ListCard>
          <SwitchRow
            title={t('setDetail.includeQuestions')}
            subtitle={t('setDetail.includeQuestionsHint')}
            isOn={includeQuestions}
            onChange={(isOn) => settings.setState({ includeQuestionsInFlashcards: isOn })}
          />
        </ListCard>
      )}
      <KeyRules rules={set.keyRules} />
      <SectionHeading title={t('setDetail.inThisSet')} />
    </Stack>
  );

  return (
    <Screen header={<ScreenHeader />} isScrollable={false}>
      <FlatList
        data={items}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
            <ItemRow item={item} status={getItemStatus(getStats(statsByItemId, item.id))} />
          </CardSegment>
        )}
        {...LIST_WINDOW}
        // The items start below the first screenful.
        initialNumToRender={1}
        ListHeaderComponent={overview}
        contentContainerStyle={[contentStyle, styles.list]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { gap: 0 } });
