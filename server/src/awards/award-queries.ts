import { and, desc, eq, isNull, ne, type SQL } from 'drizzle-orm';
import type { StaffCaller } from '../auth/access.js';
import { listBelts, requireBelt } from '../belts/belt-queries.js';
import type { Belt } from '../belts/belt-schemas.js';
import { getOnlyRow, type Executor } from '../db/database.js';
import { rankChanges, students } from '../db/schema.js';
import {
  ApiError,
  createFieldError,
  createNotFoundError,
} from '../http/api-error.js';
import {
  getStudentRow,
  matchStudents,
  type StudentRow,
} from '../students/student-queries.js';
import { buildRankChange, type Rank } from '../students/student-writes.js';
import type { NewAward, ProgressAward } from './award-schemas.js';

export type RankChangeRow = typeof rankChanges.$inferSelect;

function matchRankChange(gymId: string, id: string): SQL | undefined {
  return and(eq(rankChanges.gymId, gymId), eq(rankChanges.id, id));
}

export function convertToAward(
  row: RankChangeRow,
  kind: ProgressAward['kind'],
): ProgressAward {
  return {
    ...row,
    kind,
    awardedBy: row.changedBy,
    awardedByName: row.changedByName,
  };
}

function getAwardedRank(
  student: StudentRow,
  ladder: Belt[],
  { kind, toBeltId }: NewAward,
): Rank {
  const belt = requireBelt(ladder, student.beltId, 'beltId');
  const requestedBelt = toBeltId
    ? requireBelt(ladder, toBeltId, 'toBeltId')
    : undefined;
  const details = { studentId: student.id };
  if (kind === 'stripe') {
    if (student.stripes >= belt.maxStripes) {
      throw new ApiError(
        'max_stripes_reached',
        `studentId ${student.id} already has maxStripes ${belt.maxStripes}`,
        { details },
      );
    }
    return { beltId: belt.id, stripes: student.stripes + 1 };
  }
  const newBelt = requestedBelt ?? ladder[ladder.indexOf(belt) + 1];
  if (!newBelt) {
    throw new ApiError(
      'no_next_belt',
      `studentId ${student.id} holds the last belt of the ladder`,
      { details },
    );
  }
  if (newBelt === belt) {
    throw createFieldError(
      'toBeltId',
      `must differ from the current belt of studentId ${student.id}`,
    );
  }
  return { beltId: newBelt.id, stripes: 0 };
}

export async function createAward(
  transaction: Executor,
  caller: StaffCaller,
  newAward: NewAward,
  now: Date,
): Promise<{ award: ProgressAward; isRepeat: boolean }> {
  const { gymId } = caller;
  const { id, kind, studentId } = newAward;
  const [savedRow] = await transaction
    .select()
    .from(rankChanges)
    .where(matchRankChange(gymId, id));
  if (savedRow) {
    if (savedRow.studentId !== studentId || savedRow.kind !== kind) {
      throw new ApiError(
        'id_conflict',
        `id ${id} is already used with another studentId or kind`,
      );
    }
    if (savedRow.revertedAt) {
      throw new ApiError(
        'id_conflict',
        `id ${id} belongs to an award that was reverted`,
      );
    }
    return { award: convertToAward(savedRow, kind), isRepeat: true };
  }

  const student = await getStudentRow(transaction, gymId, studentId);
  const rank = getAwardedRank(
    student,
    await listBelts(transaction, gymId),
    newAward,
  );
  await transaction
    .update(students)
    .set({ ...rank, classCountOffset: 0, lastAwardAt: now, updatedAt: now })
    .where(matchStudents(gymId, studentId));
  const rows = await transaction
    .insert(rankChanges)
    .values({
      ...buildRankChange(caller, student, rank, now),
      id,
      kind,
      previousClassCountOffset: student.classCountOffset,
      previousAwardAt: student.lastAwardAt,
    })
    .returning();
  return { award: convertToAward(getOnlyRow(rows), kind), isRepeat: false };
}

/** The student's latest award, provided that the ladder still has the rank that it replaced. */
export async function findRevertibleAwardId(
  executor: Executor,
  gymId: string,
  studentId: string,
): Promise<string | undefined> {
  const [award] = await executor
    .select()
    .from(rankChanges)
    .where(
      and(
        eq(rankChanges.gymId, gymId),
        eq(rankChanges.studentId, studentId),
        ne(rankChanges.kind, 'correction'),
        isNull(rankChanges.revertedAt),
      ),
    )
    .orderBy(desc(rankChanges.sequence))
    .limit(1);
  if (!award) {
    return undefined;
  }
  const ladder = await listBelts(executor, gymId);
  return ladder.some(
    belt =>
      belt.id === award.fromBeltId && belt.maxStripes >= award.stripesBefore,
  )
    ? award.id
    : undefined;
}

/** Restores the rank and the class count. Repeating the request changes nothing. */
export async function revertAward(
  transaction: Executor,
  gymId: string,
  studentId: string,
  awardId: string,
  now: Date,
): Promise<void> {
  const [award] = await transaction
    .select()
    .from(rankChanges)
    .where(matchRankChange(gymId, awardId));
  if (award?.studentId !== studentId) {
    throw createNotFoundError('award', awardId);
  }
  if (award.revertedAt) {
    return;
  }
  if (
    awardId !== (await findRevertibleAwardId(transaction, gymId, studentId))
  ) {
    throw new ApiError(
      'award_not_revertible',
      `awardId ${awardId} is not the latest, or its previous rank no longer exists`,
    );
  }
  await transaction
    .update(rankChanges)
    .set({ revertedAt: now })
    .where(matchRankChange(gymId, awardId));
  await transaction
    .update(students)
    .set({
      beltId: award.fromBeltId,
      stripes: award.stripesBefore,
      classCountOffset: award.previousClassCountOffset,
      lastAwardAt: award.previousAwardAt,
      updatedAt: now,
    })
    .where(matchStudents(gymId, studentId));
}
