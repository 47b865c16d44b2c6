import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { sizes } from '../../theme';
import { IconButton } from '../atoms/IconButton';
import { Row } from '../atoms/Layout';
import { Text } from '../atoms/Text';

interface ScreenHeaderProps {
  title?: string;
  leaveAction?: 'back' | 'close';
  /** Defaults to going back. */
  onLeave?: () => void;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  leaveAction = 'back',
  onLeave,
  trailing,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Row isSpread>
      <IconButton
        icon={leaveAction === 'back' ? ChevronLeft : X}
        accessibilityLabel={t(`common.${leaveAction}`)}
        onPress={onLeave ?? (() => navigation.goBack())}
      />
      {title !== undefined && (
        <Text role="heading" variant="heading" align="center" style={styles.title}>
          {title}
        </Text>
      )}
      <View style={styles.trailing}>{trailing}</View>
    </Row>
  );
}

/** The header of a tab's root screen. */
export function TabHeader({ title, trailing }: { title: string; trailing?: ReactNode }) {
  return (
    <Row style={styles.tabHeader}>
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  tabHeader: { minHeight: sizes.touchTarget },
  title: { flex: 1 },
  trailing: { minWidth: sizes.touchTarget, alignItems: 'flex-end' },
});
