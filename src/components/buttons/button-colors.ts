import type { Palette } from '../../themes/palettes';

export type ButtonVariant =
  'primary' | 'secondary' | 'danger' | 'plain' | 'link' | 'dangerLink';

export const BUTTON_COLORS: Record<
  ButtonVariant,
  { foreground: keyof Palette; background?: keyof Palette }
> = {
  primary: { foreground: 'onAccent', background: 'accent' },
  secondary: { foreground: 'text', background: 'surfaceRaised' },
  danger: { foreground: 'onDanger', background: 'danger' },
  plain: { foreground: 'textMuted' },
  link: { foreground: 'accentText' },
  dangerLink: { foreground: 'danger' },
};
