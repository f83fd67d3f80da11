import { buildBelt, buildGym, buildStudent } from '../../test/builders';
import type { Belt } from '../types/api';
import { findNextBelt, getDueAward, planAward } from './awards';
import { computeProgress } from './progress';

const white = buildBelt({ name: 'White' });
const yellow = buildBelt({
  name: 'Yellow',
  maxStripes: 0,
  classesBeforePromotion: 30,
});
const black = buildBelt({ name: 'Black' });
const ladder = [white, yellow, black];

function getDueAwardFor(belt: Belt, stripes: number, classCount: number) {
  const progress = computeProgress({
    student: { stripes },
    belt,
    gym: buildGym({ defaultClassesPerStripe: 10 }),
    classCount,
  });
  return getDueAward(progress, belt, ladder);
}

describe('getDueAward', () => {
  it('is null one class before a stripe', () => {
    expect(getDueAwardFor(white, 0, 9)).toBeNull();
  });

  it('is a stripe once the class count is reached', () => {
    expect(getDueAwardFor(white, 0, 10)).toBe('stripe');
  });

  it('is a belt at the top stripe', () => {
    expect(getDueAwardFor(white, 4, 0)).toBe('belt');
  });

  it('is null before classesBeforePromotion is reached', () => {
    expect(getDueAwardFor(yellow, 0, 29)).toBeNull();
  });

  it('is still a stripe on the top belt', () => {
    expect(getDueAwardFor(black, 3, 10)).toBe('stripe');
  });

  it('is null at the top stripe of the top belt', () => {
    expect(getDueAwardFor(black, 4, 500)).toBeNull();
  });
});

describe('findNextBelt', () => {
  it('is the following belt of the ladder', () => {
    expect(findNextBelt(white, ladder)).toBe(yellow);
  });

  it('is undefined for the top belt', () => {
    expect(findNextBelt(black, ladder)).toBeUndefined();
  });

  it('is undefined for a belt that has left the ladder', () => {
    expect(findNextBelt(buildBelt(), ladder)).toBeUndefined();
  });
});

describe('planAward', () => {
  const student = buildStudent({ beltId: white.id, stripes: 2 });
  const { id: stripeAwardId } = planAward(student, 'stripe', white);

  it('adds one stripe', () => {
    expect(planAward(student, 'stripe', white).stripes).toBe(3);
  });

  it('starts a new belt without stripes', () => {
    expect(planAward(student, 'belt', black).stripes).toBe(0);
  });

  it('keeps the id when only the class count has changed', () => {
    const checkedInStudent = { ...student, classesSinceLastAward: 1 };

    expect(planAward(checkedInStudent, 'stripe', white).id).toBe(stripeAwardId);
  });

  it('changes the id after a revert has restored the same rank', () => {
    const revertedStudent = { ...student, updatedAt: '2027-01-11T23:00:00Z' };

    expect(planAward(revertedStudent, 'stripe', white).id).not.toBe(
      stripeAwardId,
    );
  });

  it('gives a different id to another student with the same rank', () => {
    const otherStudent = buildStudent({ beltId: white.id, stripes: 2 });

    expect(planAward(otherStudent, 'stripe', white).id).not.toBe(stripeAwardId);
  });

  it('gives a different id to each choice of belt', () => {
    expect(planAward(student, 'belt', yellow).id).not.toBe(
      planAward(student, 'belt', black).id,
    );
  });
});
