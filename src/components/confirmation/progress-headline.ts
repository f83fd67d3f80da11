import type { TFunction } from 'i18next';
import type { Progress } from '../../utils/progress';

/** Contains an `<accent>` tag around the part to emphasize. */
export function getProgressHeadline(t: TFunction, progress: Progress): string {
  if (progress.kind === 'promotion') {
    return t('kiosk.readyForPromotion');
  }
  const count = progress.classesLeft;
  return progress.kind === 'stripe'
    ? t('kiosk.classesToStripe', { count })
    : t('kiosk.classesToBelt', { count });
}

/** The texts before, inside and after the `<accent>` tag. */
export function splitHeadline(headline: string): string[] {
  return headline.split(/<\/?accent>/);
}
