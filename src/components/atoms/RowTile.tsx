import type { ComponentProps } from 'react';

import { useIsNarrow } from '../../hooks/useIsNarrow';
import { IconTile } from './IconTile';

/** The decorative tile that leads a row. It is omitted when large text needs its width. */
export function RowTile(props: ComponentProps<typeof IconTile>) {
  return useIsNarrow() ? null : <IconTile {...props} />;
}
