import type {
  Belt,
  Cancellation,
  ClassSlot,
  Gym,
  StaffRole,
  Student,
} from '../../src/types/api';

export interface CheckInRow {
  id: string;
  gymId: string;
  sessionId: string;
  studentId: string;
  deviceId: string;
  /** On the server's clock. */
  createdAt: string;
  /** As the device sent it; the undo limit applies to this. */
  deviceCreatedAt: string;
  status: 'active' | 'duplicate' | 'undone' | 'removed';
  undoneAt: string | null;
}

export interface GymRecord {
  revision: number;
  gym: Gym;
  belts: Belt[];
  /** Here `classesSinceLastAward` is the starting count; a snapshot adds the active check-ins. */
  students: Student[];
  slots: ClassSlot[];
  cancellations: Cancellation[];
  checkIns: CheckInRow[];
  deviceNamesById: Record<string, string>;
}

export interface AccountRecord {
  id: string;
  email: string;
  password: string;
  displayName: string;
  rolesByGymId: Record<string, StaffRole>;
}

export interface AuthSession {
  account: AccountRecord;
  gymId: string | null;
  deviceId: string | null;
  accessTokens: Set<string>;
  refreshToken: string;
  /** Valid until `refreshToken` is first used. */
  previousRefreshToken: string | null;
  isDeviceRevoked: boolean;
}

export interface ServerState {
  gyms: Map<string, GymRecord>;
  accounts: AccountRecord[];
  sessions: Set<AuthSession>;
  getNowMs(): number;
}

export interface ServerRequest {
  /** Upper case. */
  method: string;
  path: string;
  query: Record<string, string>;
  /** With lower case names. */
  headers: Record<string, string | undefined>;
  /** Parsed JSON, or an `ArrayBuffer`. */
  body: any;
}

export interface ServerReply {
  status: number;
  /** Sent as JSON, unless `headers` has a `content-type`. */
  body?: unknown;
  headers?: Record<string, string>;
}

export interface RouteRequest extends ServerRequest {
  params: Record<string, string>;
}

export interface GymRouteRequest extends RouteRequest {
  session: AuthSession;
  record: GymRecord;
}

export interface Route {
  method: string;
  /** For example `/gyms/{gymId}/students/{id}`. */
  pathTemplate: string;
  handle(request: RouteRequest): ServerReply;
}
