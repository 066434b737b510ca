import type { ReactNode } from 'react';
import { Column } from '../../ui/layout.tsx';

// The width of a ListRow's icon and its gap.
const TITLE_INDENT = 34;

/** Content under a `ListRow`, aligned with its title. */
export function RowDetails({ children }: { children: ReactNode }): ReactNode {
  return <Column style={{ paddingLeft: TITLE_INDENT, paddingVertical: 4 }}>{children}</Column>;
}
