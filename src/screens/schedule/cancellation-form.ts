import type { TFunction } from 'i18next';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { Cancellation } from '../../types/api';

export interface CancellationValues {
  scope: 'oneClass' | 'allClasses';
  startDate: string;
  /** Used when `scope` is `allClasses`. */
  endDate: string;
  /** Used when `scope` is `oneClass`. */
  slotId: string | null;
}

export type CancellationOutput = Omit<Cancellation, 'id'>;

export type CancellationForm = UseFormReturn<
  CancellationValues,
  unknown,
  CancellationOutput
>;

export function createCancellationSchema(
  t: TFunction,
  today: string,
): z.ZodType<CancellationOutput, CancellationValues> {
  return z
    .object({
      scope: z.enum(['oneClass', 'allClasses']),
      startDate: z
        .string()
        .refine(date => date >= today, t('schedule.cancel.pastDate')),
      endDate: z.string(),
      slotId: z.string().nullable(),
    })
    .refine(({ scope, slotId }) => scope === 'allClasses' || slotId !== null, {
      path: ['slotId'],
      message: t('schedule.cancel.classRequired'),
    })
    .transform(({ scope, startDate, endDate, slotId }) =>
      scope === 'oneClass'
        ? { slotId, startDate, endDate: startDate }
        : { slotId: null, startDate, endDate },
    )
    .refine(({ startDate, endDate }) => startDate <= endDate, {
      path: ['endDate'],
      message: t('schedule.cancel.endBeforeStart'),
    });
}
