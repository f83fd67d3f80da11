import omit from 'lodash/omit';
import uniqueId from 'lodash/uniqueId';
import { API_LIMITS } from '../constants/api-limits.generated';
import {
  BELT_SWATCHES,
  LADDER_PRESETS,
  PRESET_BELT_COLORS,
  type LadderPresetName,
  type PresetBeltName,
} from '../constants/ladder-presets';
import type { Belt, Student } from '../types/api';

export type BeltFields = Omit<Belt, 'id' | 'gymId' | 'order'>;

/** A belt in the ladder editor. */
export interface BeltDraft extends BeltFields {
  key: string;
  /** Absent until the belt has been saved. */
  id?: string;
}

const COLOR_CODE_PATTERN = /^#?([0-9A-F]{3}|[0-9A-F]{6})$/;

export function convertToDraft(belt: Belt): BeltDraft {
  return { ...omit(belt, 'gymId', 'order'), key: belt.id };
}

/** A new belt takes its stripe rules from `previousBelt`. */
export function createBeltDraft(previousBelt?: BeltFields): BeltDraft {
  return {
    key: uniqueId('belt'),
    name: '',
    colorHex: BELT_SWATCHES.white,
    accentColorHex: null,
    maxStripes: previousBelt?.maxStripes ?? API_LIMITS.stripesMax,
    classesPerStripe: null,
    classesBeforePromotion: previousBelt?.classesBeforePromotion ?? null,
  };
}

export function createPresetLadder(
  presetName: LadderPresetName,
  translateName: (name: PresetBeltName) => string,
): BeltDraft[] {
  return LADDER_PRESETS[presetName].map(belt => {
    const [color, bandColor] = PRESET_BELT_COLORS[belt.name];
    return {
      key: `${presetName}-${belt.name}`,
      name: translateName(belt.name),
      colorHex: BELT_SWATCHES[color],
      accentColorHex: bandColor ? BELT_SWATCHES[bandColor] : null,
      maxStripes: belt.maxStripes,
      classesPerStripe: belt.classesPerStripe ?? null,
      classesBeforePromotion: belt.classesBeforePromotion ?? null,
    };
  });
}

/** Replaces the belt that has the same `key`, or appends `belt`. */
export function upsertBelt(ladder: BeltDraft[], belt: BeltDraft): BeltDraft[] {
  return ladder.some(({ key }) => key === belt.key)
    ? ladder.map(entry => (entry.key === belt.key ? belt : entry))
    : [...ladder, belt];
}

export function moveBelt(
  ladder: BeltDraft[],
  fromIndex: number,
  toIndex: number,
): BeltDraft[] {
  const reorderedLadder = [...ladder];
  reorderedLadder.splice(toIndex, 0, ...reorderedLadder.splice(fromIndex, 1));
  return reorderedLadder;
}

/** The `belts` of a setup request. */
export function convertToSetupBelts(
  ladder: BeltDraft[],
): (Omit<BeltDraft, 'key'> & { order: number })[] {
  return ladder.map((belt, order) => ({ ...omit(belt, 'key'), order }));
}

export function countHoldersAbove(
  holders: Pick<Student, 'stripes'>[],
  maxStripes: number,
): number {
  return holders.filter(holder => holder.stripes > maxStripes).length;
}

/** Accepts `#RRGGBB` and `#RGB`, in any case and with or without `#`. Returns `#RRGGBB` or null. */
export function parseColorCode(text: string): string | null {
  const digits = COLOR_CODE_PATTERN.exec(text.trim().toUpperCase())?.[1];
  if (!digits) {
    return null;
  }
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}
