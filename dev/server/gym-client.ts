import { randomUUID } from 'node:crypto';
import type {
  Belt,
  CheckIn,
  ClassSlot,
  CreateSlotRequest,
  CreateStudentRequest,
  SessionCheckIn,
  SetupRequest,
  Snapshot,
  Student,
} from '../../src/types/api';
import { ADULT_BELTS } from '../sample-gym/belts';
import {
  API_SESSION_DEVICE,
  createApiSession,
  type HttpMethod,
  type SendRequest,
} from './api-session';
import type { Credentials, Owner } from './messages';
import type { ServerProcess } from './start-server';

export const STAFF_PIN = '1234';
export const GYM_TIME_ZONE = 'Europe/London';

type StudentOverrides = Partial<Omit<CreateStudentRequest, 'beltId'>> & {
  /** Defaults to the first belt of the ladder. */
  beltName?: string;
};

/** Arranges and reads one gym through the HTTP API, as its owner. */
export class GymClient {
  readonly id: string;
  /** Takes a path from the API's root. */
  readonly sendRequest: SendRequest;
  /** The ladder of the latest `saveSetup`. */
  belts: Belt[] = [];

  constructor(
    private readonly server: ServerProcess,
    readonly owner: Owner,
  ) {
    this.id = owner.gymId;
    this.sendRequest = createApiSession(server.url, owner);
  }

  /** Takes a path below `/gyms/{gymId}`. */
  sendGymRequest<Reply>(
    method: HttpMethod,
    path: string,
    body?: unknown,
  ): Promise<Reply> {
    return this.sendRequest(method, `/gyms/${this.id}${path}`, body);
  }

  async saveSetup(overrides: Partial<SetupRequest> = {}): Promise<Belt[]> {
    const reply = await this.sendGymRequest<{ belts: Belt[] }>(
      'PUT',
      '/setup',
      {
        name: 'Northside BJJ',
        timeZone: GYM_TIME_ZONE,
        staffPin: STAFF_PIN,
        password: this.owner.password,
        defaultClassesPerStripe: 10,
        belts: ADULT_BELTS,
        ...overrides,
      },
    );
    this.belts = reply.belts;
    return reply.belts;
  }

  getBelt(beltName?: string): Belt {
    const belt = this.belts.find(({ name }) => !beltName || name === beltName);
    if (!belt) {
      throw new Error(`the saved ladder has no belt with beltName ${beltName}`);
    }
    return belt;
  }

  addStudent({
    beltName,
    ...overrides
  }: StudentOverrides = {}): Promise<Student> {
    return this.sendGymRequest('POST', '/students', {
      displayName: 'Erin Walsh',
      beltId: this.getBelt(beltName).id,
      stripes: 0,
      active: true,
      ...overrides,
    });
  }

  /** A string is a `displayName`. */
  addStudents(students: (string | StudentOverrides)[]): Promise<Student[]> {
    return Promise.all(
      students.map(student =>
        this.addStudent(
          typeof student === 'string' ? { displayName: student } : student,
        ),
      ),
    );
  }

  /** Defaults to Adults BJJ on Monday, 18:00–19:00. */
  addSlot(overrides: Partial<CreateSlotRequest> = {}): Promise<ClassSlot> {
    return this.sendGymRequest('POST', '/slots', {
      title: 'Adults BJJ',
      weekday: 1,
      startTime: '18:00',
      endTime: '19:00',
      ...overrides,
    });
  }

  /** A tap on another kiosk, by default at the server's current time. */
  async addCheckIn(
    studentId: string,
    sessionId: string,
    createdAt = new Date(this.server.getTimeMs()).toISOString(),
  ): Promise<CheckIn> {
    const reply = await this.sendRequest<{ checkIn: CheckIn }>(
      'POST',
      '/checkins',
      {
        id: randomUUID(),
        gymId: this.id,
        deviceId: API_SESSION_DEVICE.deviceId,
        sessionId,
        studentId,
        createdAt,
      },
    );
    return reply.checkIn;
  }

  async addInstructor(
    overrides: Partial<Credentials & { displayName: string }> = {},
  ): Promise<Omit<Owner, 'gymId'>> {
    const { email, displayName, password } = {
      email: `instructor-${randomUUID().slice(0, 8)}@example.com`,
      displayName: 'Sam Okoro',
      password: randomUUID(),
      ...overrides,
    };
    const { userId } = await this.sendGymRequest<{ userId: string }>(
      'POST',
      '/staff',
      {
        email,
        displayName,
        accountPassword: password,
        password: this.owner.password,
      },
    );
    return { userId, email, displayName, password };
  }

  getSnapshot(): Promise<Snapshot> {
    return this.sendGymRequest('GET', '/snapshot');
  }

  async findStudent(displayName: string): Promise<Student | undefined> {
    const { students } = await this.getSnapshot();
    return students.find(student => student.displayName === displayName);
  }

  async listCheckIns(sessionId: string): Promise<SessionCheckIn[]> {
    const reply = await this.sendGymRequest<{ checkIns: SessionCheckIn[] }>(
      'GET',
      `/sessions/${sessionId}/checkins`,
    );
    return reply.checkIns;
  }

  /** The sorted names of the session's active check-ins. */
  async listCheckedInNames(sessionId: string): Promise<(string | null)[]> {
    const checkIns = await this.listCheckIns(sessionId);
    return checkIns
      .filter(checkIn => checkIn.status === 'active')
      .map(checkIn => checkIn.studentName)
      .sort();
  }
}
