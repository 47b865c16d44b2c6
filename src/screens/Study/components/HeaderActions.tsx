import Flame from 'lucide-react-native/icons/flame';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '../../../components/atoms/Badge';
import { IconButton } from '../../../components/atoms/IconButton';
import { Row } from '../../../components/atoms/Layout';
import { Touchable } from '../../../components/atoms/Touchable';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStreak } from '../../../hooks/useStreak';

export function HeaderActions() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const streakDays = useStreak();
  return (
    <Row>
      <Touchable
        aria-label={t('progress.streakLabel', { count: streakDays })}
        onPress={() => navigation.navigate('Tabs', { screen: 'Progress' })}
        style={styles.streak}
      >
        <Badge
          size="large"
          icon={Flame}
          tone={streakDays > 0 ? 'warning' : 'neutral'}
          label={String(streakDays)}
        />
      </Touchable>
      <IconButton
        icon={Search}
        accessibilityLabel={t('search.open')}
        onPress={() => navigation.navigate('Search')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ streak: { justifyContent: 'center' } });
