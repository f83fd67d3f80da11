import type { TFunction } from 'i18next';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { API_LIMITS } from '../../constants/api-limits.generated';
import { describeFailure } from '../../i18n/failure-messages';
import {
  createIntegerSchema,
  createOptionalIntegerSchema,
  createTextSchema,
} from '../../i18n/field-schemas';
import type { Formatters } from '../../i18n/formatters';
import { hasFailureCode } from '../../services/api/api-failure';
import type { ClassSlot } from '../../types/api';
import { suggestSlotTimes } from '../../utils/slot-times';

/** The slot to edit, or else the weekday to preselect for a new one. */
export interface SlotTarget {
  slot?: ClassSlot;
  weekday?: number;
}

export interface SlotValues {
  title: string;
  weekdays: number[];
  startTime: string;
  endTime: string;
  openBeforeMin: string;
  closeAfterStartMin: string;
}

export interface WindowOffsets {
  openBeforeMin: number;
  closeAfterStartMin: number | null;
}

export type SlotOutput = Omit<SlotValues, keyof WindowOffsets> & WindowOffsets;

export type SlotForm = UseFormReturn<SlotValues, unknown, SlotOutput>;

export function createOffsetSchemas(t: TFunction): {
  [Name in keyof WindowOffsets]: z.ZodType<WindowOffsets[Name], string>;
} {
  return {
    openBeforeMin: createIntegerSchema(t, 0, API_LIMITS.openBeforeMinMax),
    closeAfterStartMin: createOptionalIntegerSchema(
      t,
      API_LIMITS.closeAfterStartMinMin,
      API_LIMITS.closeAfterStartMinMax,
    ),
  };
}

export function createSlotSchema(
  t: TFunction,
): z.ZodType<SlotOutput, SlotValues> {
  return z
    .object({
      title: createTextSchema(t, API_LIMITS.slotTitleMaxLength),
      weekdays: z.array(z.number()).min(1, t('schedule.slot.daysRequired')),
      startTime: z.string(),
      endTime: z.string(),
      ...createOffsetSchemas(t),
    })
    .refine(values => values.startTime !== values.endTime, {
      path: ['endTime'],
      message: t('schedule.slot.equalTimes'),
    });
}

export function getInitialSlotValues(
  { slot, weekday }: SlotTarget,
  slots: ClassSlot[],
): SlotValues {
  if (slot) {
    return {
      title: slot.title,
      weekdays: [slot.weekday],
      startTime: slot.startTime,
      endTime: slot.endTime,
      openBeforeMin: String(slot.openBeforeMin),
      closeAfterStartMin: slot.closesAtEnd
        ? ''
        : String(slot.closeAfterStartMin),
    };
  }
  return {
    title: '',
    weekdays: weekday ? [weekday] : [],
    ...suggestSlotTimes(slots.filter(other => other.weekday === weekday)),
    openBeforeMin: String(API_LIMITS.openBeforeMinDefault),
    closeAfterStartMin: '',
  };
}

export function describeSlotFailure(
  t: TFunction,
  formatters: Formatters,
  error: unknown,
): string {
  if (hasFailureCode(error, 'slot_overlap')) {
    const { title, weekday, startTime, endTime } = error.details ?? {};
    if (weekday && startTime && endTime) {
      return t('schedule.slot.overlap', {
        title,
        timeRange: formatters.formatTimeRange(startTime, endTime),
        weekday: formatters.formatWeekday(weekday, 'long'),
      });
    }
  }
  return describeFailure(t, error);
}
