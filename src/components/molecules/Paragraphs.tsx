import { StyleSheet } from 'react-native';

import { Stack } from '../atoms/Layout';
import { Text } from '../atoms/Text';

/** Long text for reading, split at its blank lines so that a screen reader can step through it. */
export function Paragraphs({ text }: { text: string }) {
  const paragraphs = text.trim().split(/\n\s*\n/);
  // Focusable, so that a hardware keyboard can scroll a page that holds only text.
  return (
    <Stack tabIndex={0}>
      {paragraphs.map((paragraph, index) => (
        <Text key={index} selectable variant="option" style={styles.paragraph}>
          {paragraph}
        </Text>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ paragraph: { lineHeight: 24 } });
