import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet } from 'react-native';

import { Icon } from '../../../components/atoms/Icon';
import { Row, Stack } from '../../../components/atoms/Layout';
import { Text } from '../../../components/atoms/Text';
import { Explanation } from '../../../components/molecules/Explanation';
import { ExhibitImage } from '../../../components/organisms/ExhibitImage';
import type { Item } from '../../../domain/types';
import { useAnswerText } from '../../../hooks/useAnswerText';
import { spacing } from '../../../theme';

function Front({ item }: { item: Item }) {
  const { t } = useTranslation();
  if (item.kind === 'term') {
    return (
      <Text
        testID="card-front"
        variant={item.prompt.length > 20 ? 'title' : 'display'}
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
      {item.exhibit && <ExhibitImage exhibit={item.exhibit} />}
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
      <Pressable role="button" onPress={onFlip} style={styles.face}>
        <Stack style={styles.content}>
          {side === 'front' ? <Front item={item} /> : <Back item={item} />}
        </Stack>
        <Row gap="xs" style={styles.hint}>
          {side === 'front' && <Icon icon={RefreshCw} color="textMuted" size={14} />}
          <Text variant="caption" color="textMuted" align="center">
            {t(side === 'front' ? 'practice.flashcards.flip' : 'practice.flashcards.swipeHint')}
          </Text>
        </Row>
      </Pressable>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 1 },
  face: { flexGrow: 1, gap: spacing.lg, padding: spacing.xl },
  content: { flexGrow: 1, justifyContent: 'center' },
  hint: { justifyContent: 'center' },
});
