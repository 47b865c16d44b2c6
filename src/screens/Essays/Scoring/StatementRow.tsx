import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { StyleSheet } from 'react-native';

import { Icon } from '../../../components/atoms/Icon';
import { Text } from '../../../components/atoms/Text';
import { Touchable } from '../../../components/atoms/Touchable';
import { spacing } from '../../../theme';

interface StatementRowProps {
  statement: string;
  isChecked: boolean;
  onPress: () => void;
}

export function StatementRow({ statement, isChecked, onPress }: StatementRowProps) {
  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={onPress} style={styles.row}>
      <Icon
        icon={isChecked ? SquareCheck : Square}
        color={isChecked ? 'accentText' : 'controlOff'}
        size={24}
      />
      <Text style={styles.text}>{statement}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1 },
});
