import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/atoms/Icon';
import { Row } from '../../../components/atoms/Layout';
import { radii, useColors } from '../../../theme';

/** An item's latest answers, oldest first. */
export function AnswerHistory({ results }: { results: boolean[] }) {
  const { t } = useTranslation();
  const colors = useColors();
  if (results.length === 0) return <View />;
  const spokenResults = results.map((correct) => t(correct ? 'hard.right' : 'hard.wrong'));
  return (
    <Row role="img" aria-label={t('hard.history', { results: spokenResults.join(', ') })} gap="xs">
      {results.map((correct, index) => (
        <View
          key={index}
          style={[
            styles.mark,
            { backgroundColor: correct ? colors.successSurface : colors.errorSurface },
          ]}
        >
          <Icon
            icon={correct ? Check : X}
            color={correct ? 'success' : 'error'}
            size={13}
            strokeWidth={2.5}
          />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ mark: { padding: 4.5, borderRadius: radii.pill } });
