import type { Belt, Gym, Student } from '../types/api';

export interface CountedProgress {
  /** The award that the student is working towards. */
  kind: 'stripe' | 'belt';
  classCount: number;
  requiredCount: number;
  classesLeft: number;
  isAwardDue: boolean;
}

export interface PromotionProgress {
  kind: 'promotion';
  classCount: number;
  isAwardDue: true;
}

export type Progress = CountedProgress | PromotionProgress;

export interface ProgressInput {
  student: Pick<Student, 'stripes'>;
  belt: Pick<
    Belt,
    'maxStripes' | 'classesPerStripe' | 'classesBeforePromotion'
  >;
  gym: Pick<Gym, 'defaultClassesPerStripe'>;
  /** Classes since the last award, including this device's unsynced check-ins. */
  classCount: number;
}

function createCountedProgress(
  kind: CountedProgress['kind'],
  classCount: number,
  requiredCount: number,
): CountedProgress {
  const classesLeft = Math.max(0, requiredCount - classCount);
  return {
    kind,
    classCount,
    requiredCount,
    classesLeft,
    isAwardDue: classesLeft === 0,
  };
}

export function computeProgress({
  student,
  belt,
  gym,
  classCount,
}: ProgressInput): Progress {
  if (student.stripes < belt.maxStripes) {
    const requiredCount = belt.classesPerStripe ?? gym.defaultClassesPerStripe;
    return createCountedProgress('stripe', classCount, requiredCount);
  }
  const { classesBeforePromotion } = belt;
  if (classesBeforePromotion !== null && classCount < classesBeforePromotion) {
    return createCountedProgress('belt', classCount, classesBeforePromotion);
  }
  return { kind: 'promotion', classCount, isAwardDue: true };
}
