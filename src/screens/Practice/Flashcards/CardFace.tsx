import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '../../../components/atoms/Icon';
import { Row, Stack } from '../../../components/atoms/Layout';
import { Text } from '../../../components/atoms/Text';
import { Explanation } from '../../../components/molecules/Explanation';
import { ExhibitImage } from '../../../components/organisms/ExhibitImage';
import type { Item } from '../../../domain/types';
import { useAnswerText } from '../../../hooks/useAnswerText';
import { estimateWordWidth, sizes, spacing, type TextVariant, typography } from '../../../theme';

/** The window width that the gutters and the card's padding take from a line of text. */
const LINE_INSET = 2 * (sizes.gutter + spacing.xl);
const MAX_DISPLAY_LENGTH = 20;

/** The largest style in which no word of `term` exceeds `lineWidth`. */
function getTermVariant(term: string, lineWidth: number): TextVariant {
  const variants: TextVariant[] =
    term.length > MAX_DISPLAY_LENGTH ? ['title'] : ['display', 'title'];
  return (
    variants.find(
      (variant) => estimateWordWidth(term, typography[variant].fontSize) <= lineWidth,
    ) ?? 'figure'
  );
}

function Front({ item }: { item: Item }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  if (item.kind === 'term') {
    return (
      <Text
        testID="card-front"
        variant={getTermVariant(item.prompt, width - LINE_INSET)}
        align="center"
      >
        {item.prompt}
      </Text>
    );
  }
  return (
    <>
      {item.kind === 'tf' && (
        <Text variant="caption" color="textMuted">
          {t('practice.question.trueFalseInstruction')}
        </Text>
      )}
      <Text testID="card-front" variant="question">
        {item.prompt}
      </Text>
      {/* Sorted, so that the authored order does not give the answer away. */}
      {[...item.options].sort().map((option) => (
        <Text key={option} color="textMuted">{`•  ${option}`}</Text>
      ))}
    </>
  );
}

function Back({ item }: { item: Item }) {
  const getAnswerText = useAnswerText();
  return (
    <>
      {item.kind === 'term' && (
        <Text variant="label" color="accentText">
          {item.prompt}
        </Text>
      )}
      <Text variant="figure" weight="semibold">
        {getAnswerText(item.answer, item.kind === 'tf')}
      </Text>
      <Explanation item={item} />
    </>
  );
}

interface CardFaceProps {
  item: Item;
  side: 'front' | 'back';
  onFlip: () => void;
}

export function CardFace({ item, side, onFlip }: CardFaceProps) {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={styles.scroll}>
      {/* Outside the flip button, where a screen reader could not reach the exhibit's own. */}
      {side === 'front' && item.exhibit && (
        <View style={styles.exhibit}>
          <ExhibitImage exhibit={item.exhibit} />
        </View>
      )}
      <Pressable role="button" onPress={onFlip} style={styles.face}>
        <Stack style={styles.content}>
          {side === 'front' ? <Front item={item} /> : <Back item={item} />}
        </Stack>
        <Row gap="xs" style={styles.hint}>
          {side === 'front' && <Icon icon={RefreshCw} color="textMuted" size={14} />}
          <Text variant="caption" color="textMuted" align="center" style={styles.hintText}>
            {t(side === 'front' ? 'practice.flashcards.flip' : 'practice.flashcards.swipeHint')}
          </Text>
        </Row>
      </Pressable>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 1 },
  exhibit: { padding: spacing.lg, paddingBottom: 0 },
  face: { flexGrow: 1, gap: spacing.lg, padding: spacing.xl },
  content: { flexGrow: 1, justifyContent: 'center' },
  hintText: { flexShrink: 1 },
  hint: { justifyContent: 'center' },
});
