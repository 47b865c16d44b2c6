import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/atoms/Text';
import { PaletteContext, palettes, radii, spacing } from '../../../theme';

/** The illustration of two tilted flashcards. */
export function SampleCards() {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.stage}>
      <View style={[styles.card, styles.backCard]} />
      <View style={[styles.card, styles.frontCard]}>
        <PaletteContext value="light">
          <Text variant="figure" allowFontScaling={false}>
            {t('onboarding.sampleTerm')}
          </Text>
          <Text variant="option" color="textMuted" allowFontScaling={false}>
            {t('onboarding.sampleDefinition')}
          </Text>
        </PaletteContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, minHeight: 210, alignItems: 'center', justifyContent: 'center' },
  card: { position: 'absolute', width: 264, height: 164, borderRadius: radii.hero },
  backCard: {
    backgroundColor: palettes.light.accent,
    transform: [{ translateX: 10 }, { rotate: '7deg' }],
  },
  frontCard: {
    justifyContent: 'center',
    gap: spacing.sm,
    padding: 20,
    backgroundColor: palettes.light.surface,
    transform: [{ translateX: -12 }, { rotate: '-4deg' }],
  },
});
