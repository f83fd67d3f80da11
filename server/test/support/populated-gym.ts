import { randomUUID } from 'node:crypto';
import { buildInput, type Operation } from './operations.js';
import { createEmail, createTestGym, PASSWORD, TODAY } from './test-gym.js';
import { START_TIME, type TestServer } from './test-server.js';

export type PopulatedGym = Awaited<ReturnType<typeof createPopulatedGym>>;

/** A gym with one of every resource, which can build a valid request of its owner for any operation. */
export async function createPopulatedGym(server: TestServer) {
  const gym = await createTestGym(server);
  const { api, path, gymId } = gym;
  const instructor = await gym.addInstructor();
  const student = await gym.addStudent();
  const otherStudent = await gym.addStudent({ displayName: 'Lucas Silva' });
  const checkIn = await gym.checkIn(student.id);
  const award = await api
    .post(`${path}/students/${student.id}/awards`, {
      id: randomUUID(),
      kind: 'stripe',
    })
    .expect(201);
  const cancellation = await api
    .post(`${path}/cancellations`, {
      slotId: null,
      startDate: TODAY,
      endDate: TODAY,
    })
    .expect(201);

  const idsByResource: Record<string, string> = {
    belts: gym.belts[1].id,
    students: student.id,
    slots: gym.slot.id,
    checkins: checkIn.id,
    cancellations: cancellation.body.id,
  };
  const { sessionId, refreshToken } = gym;
  const params = {
    gymId,
    sessionId,
    awardId: award.body.id,
    userId: instructor.userId,
    deviceId: gym.deviceId,
  };
  const values = {
    ...{
      gymId,
      sessionId,
      refreshToken,
      deviceId: gym.deviceId,
      studentId: otherStudent.id,
      slotId: gym.slot.id,
    },
    ...{
      beltId: gym.belts[0].id,
      toBeltId: gym.belts[1].id,
      colorHex: '#FFFFFF',
      accentColorHex: '#000000',
      maxStripes: 4,
    },
    ...{
      email: gym.email,
      ownerEmail: gym.email,
      staffPin: '1357',
      timeZone: 'America/Chicago',
    },
    ...{
      password: PASSWORD,
      currentPassword: PASSWORD,
      newPassword: PASSWORD,
      accountPassword: PASSWORD,
    },
    ...{
      createdAt: START_TIME,
      sentAt: START_TIME,
      undoneAt: START_TIME,
      startTime: '10:00',
      endTime: '11:00',
    },
    ...{
      from: TODAY,
      to: TODAY,
      startDate: TODAY,
      endDate: TODAY,
      cursor: `${Date.parse(START_TIME)}_${checkIn.id}`,
    },
  };
  const valuesByOperation: Record<string, object> = {
    saveSetup: {
      id: gym.belts[0].id,
      knownBeltIds: gym.belts.map(belt => belt.id),
    },
    previewStudentImport: {
      sheetIndex: 0,
      headerRow: 1,
      columnRoles: 'name',
      rankMappings: '[]',
    },
    addStaffMember: { email: createEmail() },
  };

  function buildValidInput(operation: Operation, overrides: object = {}) {
    const resource = /(\w+)\/\{id\}/.exec(operation.path)?.[1] ?? '';
    return buildInput(
      operation,
      { ...params, id: idsByResource[resource] },
      {
        ...values,
        id: randomUUID(),
        ...valuesByOperation[operation.operationId],
        ...overrides,
      },
    );
  }

  return {
    ...gym,
    instructor,
    student,
    checkInId: checkIn.id,
    values,
    buildValidInput,
  };
}
