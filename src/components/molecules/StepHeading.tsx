import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { IconTile } from '../atoms/IconTile';
import { Stack } from '../atoms/Layout';
import { Text } from '../atoms/Text';

interface StepHeadingProps {
  icon: LucideIcon;
  title: string;
  children: ReactNode;
}

/** On a shorter window the tile would push the field behind the keyboard. */
const MIN_ILLUSTRATED_HEIGHT = 740;

/** The title and the introduction of a screen that asks for one value. */
export function StepHeading({ icon, title, children }: StepHeadingProps) {
  const { height, fontScale } = useWindowDimensions();
  const isTall = height / fontScale >= MIN_ILLUSTRATED_HEIGHT;
  return (
    <Stack>
      {isTall && <IconTile icon={icon} tone="brand" size={56} />}
      <Stack gap="xs">
        <Text role="heading" variant={isTall ? 'title' : 'figure'}>
          {title}
        </Text>
        <Text variant="option" color="textMuted">
          {children}
        </Text>
      </Stack>
    </Stack>
  );
}
