import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Text, type TextProps } from './Text';

/** Text that a screen reader speaks when it appears or changes. Phones ignore `aria-live` on text. */
export function AnnouncedText(props: TextProps & { children: string }) {
  useAnnouncement(props.children);
  return <Text {...props} />;
}
