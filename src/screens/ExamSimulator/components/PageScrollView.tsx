import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { useContentStyle } from '../../../components/templates/Screen';
import { spacing } from '../../../theme';

export function PageScrollView(props: ScrollViewProps) {
  const contentStyle = useContentStyle({ hasFooter: true });
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyle, styles.content]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingTop: spacing.md } });
