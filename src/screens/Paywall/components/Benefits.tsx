import InfinityIcon from 'lucide-react-native/icons/infinity';
import Library from 'lucide-react-native/icons/library';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components/atoms/Icon';
import { Row, Stack } from '../../../components/atoms/Layout';
import { Text } from '../../../components/atoms/Text';
import { useCatalog } from '../../../hooks/useStores';
import { createStylesHook, radii } from '../../../theme';

export function Benefits() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { items, sets, essayPrompts } = useCatalog();
  const counts = {
    itemCount: items.length,
    setCount: sets.length,
    essayCount: essayPrompts.length,
  };
  const benefits = [
    { icon: Library, name: 'items' },
    { icon: InfinityIcon, name: 'exams' },
    { icon: Target, name: 'hard' },
    { icon: LifeBuoy, name: 'updates' },
  ] as const;
  return (
    <Stack gap="lg">
      {benefits.map(({ icon, name }) => {
        const key = name === 'items' && items.length === 0 ? 'uncountedItems' : name;
        return (
          <Row key={name} gap="md" style={styles.benefit}>
            <View style={styles.tile}>
              <Icon icon={icon} color="accent" />
            </View>
            <Stack gap="none" isFlexible>
              <Text variant="option" weight="semibold">
                {t(`paywall.benefits.${key}`, counts)}
              </Text>
              <Text variant="caption" color="textMuted">
                {t(`paywall.benefits.${key}Hint`, counts)}
              </Text>
            </Stack>
          </Row>
        );
      })}
    </Stack>
  );
}

const useStyles = createStylesHook((colors) => ({
  benefit: { alignItems: 'flex-start' },
  tile: { padding: 10, borderRadius: radii.tile, backgroundColor: colors.heroSurface },
}));
