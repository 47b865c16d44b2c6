import Layers from 'lucide-react-native/icons/layers';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Puzzle from 'lucide-react-native/icons/puzzle';
import ToggleLeft from 'lucide-react-native/icons/toggle-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useCardStyles } from '../../../components/atoms/Card';
import { IconTile } from '../../../components/atoms/IconTile';
import { Text } from '../../../components/atoms/Text';
import { Touchable } from '../../../components/atoms/Touchable';
import { listModeItems } from '../../../domain/rounds';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCatalog, useSetting } from '../../../hooks/useStores';
import { spacing } from '../../../theme';

const MODES = [
  { mode: 'flashcard', icon: Layers, tone: 'accent' },
  { mode: 'match', icon: Puzzle, tone: 'info' },
  { mode: 'tf', icon: ToggleLeft, tone: 'warning' },
  { mode: 'mcq', icon: ListChecks, tone: 'success' },
] as const;

/** From this text scale on, a mode's title needs the whole width. */
const SINGLE_COLUMN_FONT_SCALE = 1.4;

export function ModeGrid({ setId }: { setId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const catalog = useCatalog();
  const includeQuestions = useSetting('includeQuestionsInFlashcards');
  const cardStyles = useCardStyles();
  const flexBasis = useWindowDimensions().fontScale >= SINGLE_COLUMN_FONT_SCALE ? '100%' : '45%';
  return (
    <View style={styles.grid}>
      {MODES.map(({ mode, icon, tone }) => {
        const itemIds = listModeItems(catalog, setId, mode, includeQuestions).map(({ id }) => id);
        const isAvailable = itemIds.length > 0;
        return (
          <Touchable
            key={mode}
            disabled={!isAvailable}
            onPress={() => navigation.navigate('Practice', { mode, itemIds, setId })}
            style={[cardStyles.surface, cardStyles.padded, styles.tile, { flexBasis }]}
          >
            <IconTile icon={icon} tone={isAvailable ? tone : 'neutral'} />
            <View>
              <Text variant="heading" color={isAvailable ? 'text' : 'textMuted'}>
                {t(`setDetail.modes.${mode}.title`)}
              </Text>
              <Text variant="caption" color="textMuted">
                {t(`setDetail.modes.${mode}.${isAvailable ? 'hint' : 'unavailable'}`)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: { flexGrow: 1 },
});
