import type { ReactElement } from 'react';
import { Typography } from './Typography';

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Typography variant="overline" color="textMuted" role="heading">
      {children}
    </Typography>
  );
}
