import { buildBelt, buildGym } from '../../test/builders';
import type { Belt } from '../types/api';
import { computeProgress } from './progress';

function getProgress(
  stripes: number,
  classCount: number,
  belt: Partial<Belt> = {},
) {
  return computeProgress({
    student: { stripes },
    belt: buildBelt(belt),
    gym: buildGym({ defaultClassesPerStripe: 10 }),
    classCount,
  });
}

describe('below the top stripe', () => {
  it("counts towards the gym's default", () => {
    expect(getProgress(0, 8)).toEqual({
      kind: 'stripe',
      classCount: 8,
      requiredCount: 10,
      classesLeft: 2,
      isAwardDue: false,
    });
  });

  it("prefers the belt's own number of classes", () => {
    expect(getProgress(3, 8, { classesPerStripe: 30 })).toMatchObject({
      requiredCount: 30,
      classesLeft: 22,
    });
  });

  it.each([10, 14])(
    'has a stripe due and no classes left at %i classes',
    classCount => {
      expect(getProgress(0, classCount)).toMatchObject({
        kind: 'stripe',
        classesLeft: 0,
        isAwardDue: true,
      });
    },
  );
});

describe('at the top stripe', () => {
  it('is ready for promotion at once by default', () => {
    expect(getProgress(4, 0)).toEqual({
      kind: 'promotion',
      classCount: 0,
      isAwardDue: true,
    });
  });

  it('is ready for promotion with more stripes than the belt allows', () => {
    expect(getProgress(4, 0, { maxStripes: 2 }).kind).toBe('promotion');
  });

  it('counts towards the next belt when the belt requires classes first', () => {
    expect(
      getProgress(0, 1, { maxStripes: 0, classesBeforePromotion: 13 }),
    ).toEqual({
      kind: 'belt',
      classCount: 1,
      requiredCount: 13,
      classesLeft: 12,
      isAwardDue: false,
    });
  });

  it('is ready for promotion once those classes are reached', () => {
    expect(getProgress(4, 13, { classesBeforePromotion: 13 }).kind).toBe(
      'promotion',
    );
  });
});
