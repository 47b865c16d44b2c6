import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ComponentProps } from 'react';

import { Icon } from '../atoms/Icon';
import { ListRow } from './ListRow';

type RadioRowProps = Pick<ComponentProps<typeof ListRow>, 'title' | 'subtitle' | 'icon'> & {
  isChecked: boolean;
  onPress: () => void;
};

export function RadioRow(props: RadioRowProps) {
  const mark = props.isChecked ? (
    <Icon icon={CircleCheck} color="accentText" size={24} />
  ) : (
    <Icon icon={Circle} color="controlOff" size={24} strokeWidth={1.5} />
  );
  return <ListRow {...props} trailing={mark} />;
}
