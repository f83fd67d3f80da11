import type { ReactElement } from 'react';
import { ScreenFrame } from '../../components/layout/ScreenFrame';

export function KioskHomeScreen(): ReactElement {
  return <ScreenFrame>{null}</ScreenFrame>;
}
