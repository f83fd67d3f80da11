export interface Palette {
  background: string;
  surface: string;
  surfaceRaised: string;
  border: string;
  text: string;
  textMuted: string;
  textDisabled: string;
  accent: string;
  /** A quieter accent for filled bars and chart marks. */
  accentMuted: string;
  onAccent: string;
  accentText: string;
  accentSurface: string;
  warning: string;
  warningSurface: string;
  danger: string;
  dangerSurface: string;
  onDanger: string;
  /** Dark in both themes: Undo and toasts. */
  overlaySurface: string;
  onOverlay: string;
  onOverlayMuted: string;
  /** Behind a dialog or a centred sheet. */
  backdrop: string;
  modalBackground: string;
  beltOutline: string;
}

const SHARED_COLORS = {
  accent: '#5FD07A',
  onAccent: '#04210D',
  overlaySurface: '#2B2D31',
  onOverlay: '#FFFFFF',
  onOverlayMuted: '#CDD0D5',
};

export const DARK_PALETTE: Palette = {
  ...SHARED_COLORS,
  background: '#000000',
  surface: '#17181A',
  surfaceRaised: '#242629',
  border: '#2E3034',
  text: '#FFFFFF',
  textMuted: '#A3A7AE',
  textDisabled: '#45484D',
  accentMuted: '#2F8A48',
  accentText: '#5FD07A',
  accentSurface: '#12291A',
  warning: '#F5B84A',
  warningSurface: '#33270D',
  danger: '#FF6B63',
  dangerSurface: '#351412',
  onDanger: '#2B0503',
  backdrop: 'rgba(0, 0, 0, 0.72)',
  modalBackground: '#0A0B0C',
  beltOutline: 'rgba(255, 255, 255, 0.22)',
};

export const LIGHT_PALETTE: Palette = {
  ...SHARED_COLORS,
  background: '#F4F5F6',
  surface: '#FFFFFF',
  surfaceRaised: '#E9EBED',
  border: '#DADDE1',
  text: '#111315',
  textMuted: '#5A6068',
  textDisabled: '#BFC3C9',
  accentMuted: '#8FDAA2',
  accentText: '#14753A',
  accentSurface: '#DFF5E5',
  warning: '#855400',
  warningSurface: '#FCEFD3',
  danger: '#C4281F',
  dangerSurface: '#FDEBE9',
  onDanger: '#FFFFFF',
  backdrop: 'rgba(17, 19, 21, 0.5)',
  modalBackground: '#F4F5F6',
  beltOutline: 'rgba(0, 0, 0, 0.22)',
};

/** A belt looks the same in both themes. */
export const BELT_COLORS = {
  rankBar: '#0B0B0C',
  rankBarOnBlackBelt: '#C62828',
  tape: '#F7F7F2',
  nextTapeOutline: 'rgba(255, 255, 255, 0.6)',
  stitch: 'rgba(0, 0, 0, 0.16)',
  shading: [
    'rgba(255, 255, 255, 0.18)',
    'rgba(255, 255, 255, 0)',
    'rgba(0, 0, 0, 0)',
    'rgba(0, 0, 0, 0.26)',
  ],
};

export type StatusTone = 'neutral' | 'accent' | 'warning' | 'danger';

/** The text and background colours of badges, notices and icon circles. */
export const STATUS_COLORS: Record<
  StatusTone,
  { foreground: keyof Palette; background: keyof Palette }
> = {
  neutral: { foreground: 'text', background: 'surfaceRaised' },
  accent: { foreground: 'accentText', background: 'accentSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
};
