// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export type Health = {
  status: 'ok';
};
export type ApiErrorCode =
  | 'invalid_input'
  | 'unknown_belt'
  | 'too_many_stripes'
  | 'import_unreadable'
  | 'invalid_credentials'
  | 'invalid_token'
  | 'invalid_refresh_token'
  | 'not_a_member'
  | 'device_revoked'
  | 'gym_not_selected'
  | 'owner_required'
  | 'wrong_password'
  | 'not_found'
  | 'duplicate'
  | 'id_conflict'
  | 'undo_expired'
  | 'check_in_not_active'
  | 'slot_overlap'
  | 'belt_in_use'
  | 'belt_stripes_in_use'
  | 'ladder_changed'
  | 'max_stripes_reached'
  | 'no_next_belt'
  | 'award_not_revertible'
  | 'limit_exceeded'
  | 'already_a_member'
  | 'account_exists'
  | 'password_set_by_another_gym'
  | 'account_shared'
  | 'last_owner'
  | 'payload_too_large'
  | 'rate_limited'
  | 'internal_error'
  | 'database_unavailable';
export type ApiErrorDetails = {
  slotId?: string;
  title?: string;
  weekday?: number;
  startTime?: string;
  endTime?: string;
  beltId?: string;
  beltName?: string;
  studentId?: string;
  studentCount?: number;
  /** What was not found, or what the exceeded limit counts. */
  resource?: string;
  limit?: number;
  retryAfterSeconds?: number;
  /** A machine-readable cause, for a code that has several. */
  reason?: string;
  rowNumber?: number;
};
export type ApiErrorBody = {
  code: ApiErrorCode;
  /** For programmers. Clients word their own message from `code` and `details`. */
  message: string;
  /** Keyed by field path, such as `belts.0.name`. */
  fieldErrors?: {
    [key: string]: string;
  };
  details?: ApiErrorDetails;
  /** With `duplicate`: a revision that holds the active check-in. */
  revision?: number;
};
export type CheckInStatus = 'active' | 'undone' | 'removed' | 'duplicate';
export type CheckInSource = 'kiosk' | 'manual';
export type CheckIn = {
  id: string;
  gymId: string;
  sessionId: string;
  studentId: string;
  createdAt: string;
  deviceId: string;
  status: CheckInStatus;
  source: CheckInSource;
  undoneAt: string | null;
  removedBy: string | null;
  reason: string | null;
};
export type CheckInReply = {
  checkIn: CheckIn;
  revision: number;
};
export type CreateCheckInRequest = {
  id: string;
  gymId: string;
  /** <slotId>_<yyyy-MM-dd> */
  sessionId: string;
  studentId: string;
  deviceId: string;
  createdAt: string;
  /** The device's clock when it sent the request, to correct for its error. */
  sentAt?: string;
};
export type UndoCheckInRequest = {
  undoneAt: string;
  /** The device's clock when it sent the request, to correct for its error. */
  sentAt?: string;
};
export type RemoveCheckInRequest = {
  reason: string;
};
export type Gym = {
  id: string;
  name: string;
  timeZone: string;
  /** pbkdf2-sha256$<iterations>$<saltHex>$<hashHex>. Null until the gym is set up. */
  staffPinHash: string | null;
  staffPinLength: number | null;
  defaultClassesPerStripe: number;
  createdAt: string;
};
export type Belt = {
  id: string;
  gymId: string;
  name: string;
  colorHex: string;
  accentColorHex: string | null;
  order: number;
  maxStripes: number;
  /** Null uses the gym's default. */
  classesPerStripe: number | null;
  classesBeforePromotion: number | null;
};
export type Student = {
  id: string;
  gymId: string;
  displayName: string;
  beltId: string;
  stripes: number;
  classesSinceLastAward: number;
  active: boolean;
  lastAwardAt: string | null;
  lastClassDate: string | null;
  createdAt: string;
  updatedAt: string;
};
export type ClassSlot = {
  id: string;
  gymId: string;
  title: string;
  /** 1 is Monday. */
  weekday: number;
  /** HH:mm in the time zone of the gym. */
  startTime: string;
  /** HH:mm in the time zone of the gym. */
  endTime: string;
  openBeforeMin: number;
  closeAfterStartMin: number;
  /** True when closeAfterStartMin follows the length of the class. */
  closesAtEnd?: boolean;
};
export type Cancellation = {
  id: string;
  /** Null cancels every class. */
  slotId: string | null;
  startDate: string;
  /** Inclusive. */
  endDate: string;
};
export type SnapshotCheckIn = {
  id: string;
  studentId: string;
  createdAt: string;
  deviceId: string;
};
export type SnapshotSession = {
  /** <slotId>_<yyyy-MM-dd> */
  id: string;
  slotId: string;
  date: string;
  title: string;
  /** HH:mm in the time zone of the gym. */
  startTime: string;
  /** HH:mm in the time zone of the gym. */
  endTime: string;
  checkIns: SnapshotCheckIn[];
};
export type Snapshot = {
  revision: number;
  gym: Gym;
  belts: Belt[];
  students: Student[];
  slots: ClassSlot[];
  cancellations: Cancellation[];
  /** The sessions from yesterday to tomorrow that anyone checked in to, with their active check-ins. */
  sessions: SnapshotSession[];
};
export type SetupReply = {
  gym: Gym;
  belts: Belt[];
};
export type SetupBelt = {
  id?: string;
  name: string;
  colorHex: string;
  accentColorHex?: string | null;
  order: number;
  maxStripes: number;
  classesPerStripe?: number | null;
  classesBeforePromotion?: number | null;
};
export type SetupRequest = {
  name: string;
  timeZone: string;
  /** Required until the gym has a PIN. */
  staffPin?: string;
  /** The owner's password. Required to change an existing PIN. */
  password?: string;
  defaultClassesPerStripe: number;
  /** The whole ladder. Belts that are left out are deleted. */
  belts: SetupBelt[];
  /** The belts that the edit started from. With it, a request that would delete any other belt gets 409. */
  knownBeltIds?: string[];
};
export type ChangePinRequest = {
  staffPin: string;
  /** The owner's password, typed again. */
  password: string;
  /** Whose password it is. Required unless the caller is an owner. */
  ownerEmail?: string;
};
export type User = {
  id: string;
  email: string;
  displayName: string;
};
export type StaffRole = 'owner' | 'instructor';
export type GymMembership = {
  id: string;
  name: string;
  role: StaffRole;
};
export type LoginReply = {
  accessToken: string;
  refreshToken: string;
  user: User;
  gyms: GymMembership[];
};
export type LoginRequest = {
  email: string;
  password: string;
};
export type Device = {
  deviceId: string;
  gymId: string;
  name: string;
  lastSeen: string;
};
export type SelectGymReply = {
  gym: GymMembership;
  device: Device;
};
export type SelectGymRequest = {
  gymId: string;
  deviceId: string;
  /** Ignored when the gym already knows the device by a name. */
  deviceName: string;
};
export type TokenPair = {
  accessToken: string;
  refreshToken: string;
};
export type RefreshRequest = {
  refreshToken: string;
};
export type ChangePasswordRequest = {
  currentPassword: string;
  newPassword: string;
};
export type CreateBeltRequest = {
  name: string;
  colorHex: string;
  accentColorHex?: string | null;
  order: number;
  maxStripes: number;
  classesPerStripe?: number | null;
  classesBeforePromotion?: number | null;
};
export type UpdateBeltRequest = {
  name?: string;
  colorHex?: string;
  accentColorHex?: string | null;
  order?: number;
  maxStripes?: number;
  classesPerStripe?: number | null;
  classesBeforePromotion?: number | null;
};
export type CreateStudentRequest = {
  displayName: string;
  beltId: string;
  stripes: number;
  active: boolean;
  classesSinceLastAward?: number;
  /** Made by the client, so that a retry saves once. */
  id?: string;
};
export type UpdateStudentRequest = {
  displayName?: string;
  beltId?: string;
  stripes?: number;
  active?: boolean;
  classesSinceLastAward?: number;
};
export type AwardKind = 'stripe' | 'belt';
export type ProgressAward = {
  id: string;
  studentId: string;
  kind: AwardKind;
  fromBeltId: string;
  toBeltId: string;
  stripesAfter: number;
  awardedBy: string;
  awardedByName: string;
  at: string;
};
export type CreateAwardRequest = {
  id: string;
  kind: AwardKind;
  /** For kind `belt`. Defaults to the next belt of the ladder. */
  toBeltId?: string;
};
export type AwardList = {
  awards: ProgressAward[];
};
export type NewAward = {
  id: string;
  kind: AwardKind;
  /** For kind `belt`. Defaults to the next belt of the ladder. */
  toBeltId?: string;
  studentId: string;
};
export type CreateAwardsRequest = {
  awards: NewAward[];
};
export type CreateSlotRequest = {
  title: string;
  weekday: number;
  startTime: string;
  /** Earlier than startTime means the next day. */
  endTime: string;
  openBeforeMin?: number;
  /** Null, the default, means until the class ends. */
  closeAfterStartMin?: number | null;
  /** Made by the client, so that a retry saves once. */
  id?: string;
};
export type SlotList = {
  slots: ClassSlot[];
};
export type CreateSlotsRequest = {
  slots: CreateSlotRequest[];
};
export type UpdateSlotRequest = {
  title?: string;
  weekday?: number;
  startTime?: string;
  /** Earlier than startTime means the next day. */
  endTime?: string;
  openBeforeMin?: number;
  /** Null, the default, means until the class ends. */
  closeAfterStartMin?: number | null;
};
export type CreateCancellationRequest = {
  /** Made by the client, so that a retry saves once. */
  id?: string;
  slotId: string | null;
  startDate: string;
  endDate: string;
};
export type SessionSummary = {
  /** <slotId>_<yyyy-MM-dd> */
  id: string;
  slotId: string;
  date: string;
  title: string;
  /** HH:mm in the time zone of the gym. */
  startTime: string;
  /** HH:mm in the time zone of the gym. */
  endTime: string;
  checkInCount: number;
  cancelled: boolean;
};
export type SessionList = {
  /** Latest date first, then by start time. */
  sessions: SessionSummary[];
  /** The latest date before `from` that has a session: the `to` of the next page. */
  previousDate: string | null;
};
export type Session = {
  /** <slotId>_<yyyy-MM-dd> */
  id: string;
  slotId: string;
  date: string;
  title: string;
  /** HH:mm in the time zone of the gym. */
  startTime: string;
  /** HH:mm in the time zone of the gym. */
  endTime: string;
};
export type SessionCheckIn = {
  id: string;
  gymId: string;
  sessionId: string;
  studentId: string;
  createdAt: string;
  deviceId: string;
  status: CheckInStatus;
  source: CheckInSource;
  undoneAt: string | null;
  removedBy: string | null;
  reason: string | null;
  /** Null when the student is deleted. */
  studentName: string | null;
  deviceName: string | null;
  removedAt: string | null;
  removedByName: string | null;
};
export type SessionCheckInList = {
  session: Session;
  /** Active and removed check-ins, earliest first. */
  checkIns: SessionCheckIn[];
};
export type ManualCheckInRequest = {
  id: string;
  studentId: string;
};
export type ManualCheckInsReply = {
  /** A student who was already checked in has status `duplicate`. */
  checkIns: CheckIn[];
  revision: number;
};
export type ManualCheckInsRequest = {
  checkIns: ManualCheckInRequest[];
};
export type HistoryCheckIn = {
  type: 'checkIn';
  at: string;
  id: string;
  sessionId: string;
  status: CheckInStatus;
  source: CheckInSource;
  reason: string | null;
  date: string;
  title: string;
  /** HH:mm in the time zone of the gym. */
  startTime: string;
  removedByName: string | null;
};
export type HistoryAward = {
  type: 'award';
  id: string;
  studentId: string;
  kind: AwardKind;
  fromBeltId: string;
  toBeltId: string;
  stripesAfter: number;
  awardedBy: string;
  awardedByName: string;
  at: string;
  fromBeltName: string;
  toBeltName: string;
  revertible: boolean;
};
export type HistoryCorrection = {
  type: 'correction';
  id: string;
  at: string;
  fromBeltId: string;
  toBeltId: string;
  fromBeltName: string;
  toBeltName: string;
  stripesBefore: number;
  stripesAfter: number;
  changedByName: string;
};
export type HistoryEntry =
  | ({
      type: 'checkIn';
    } & HistoryCheckIn)
  | ({
      type: 'award';
    } & HistoryAward)
  | ({
      type: 'correction';
    } & HistoryCorrection);
export type HistoryPage = {
  /** Latest first. Undone check-ins and reverted awards are left out. */
  entries: HistoryEntry[];
  nextCursor: string | null;
};
export type AttendanceDayCount = {
  date: string;
  checkInCount: number;
};
export type StudentAttendance = {
  /** A Monday. */
  from: string;
  /** Today in the gym's time zone. */
  to: string;
  /** Only the days with a check-in, earliest first. */
  days: AttendanceDayCount[];
};
export type TrendWeek = {
  weekStart: string;
  /** Sessions with at least one active check-in. */
  sessionCount: number;
  checkInCount: number;
  averagePerSession: number;
};
export type TrendClass = {
  title: string;
  /** Sessions with at least one active check-in. */
  sessionCount: number;
  checkInCount: number;
  averagePerSession: number;
};
export type AttendanceTrend = {
  /** Sessions with at least one active check-in. */
  sessionCount: number;
  checkInCount: number;
  averagePerSession: number;
  /** 12 weeks from Monday, earliest first. The last is the current week. */
  weeks: TrendWeek[];
  /** Highest average first. */
  classes: TrendClass[];
};
export type StaffMember = {
  userId: string;
  gymId: string;
  role: StaffRole;
  displayName: string;
  email: string;
  /** False when the account also belongs to another gym. */
  canResetPassword: boolean;
};
export type StaffList = {
  staff: StaffMember[];
};
export type AddStaffRequest = {
  email: string;
  displayName: string;
  role?: StaffRole;
  /** The password of the new account. For an account that belongs to another gym: its current password. */
  accountPassword: string;
  /** The owner's password, typed again. */
  password: string;
};
export type ResetStaffPasswordRequest = {
  newPassword: string;
  /** The owner's password, typed again. */
  password: string;
};
export type PasswordConfirmation = {
  /** The owner's password, typed again. */
  password: string;
};
export type DeviceList = {
  devices: Device[];
};
export type RenameDeviceRequest = {
  name: string;
};
export type ImportChangedField = 'name' | 'rank' | 'classCount' | 'active';
export type ImportRow = {
  rowNumber: number;
  /** Null adds a student. */
  studentId: string | null;
  displayName: string;
  beltId: string;
  stripes: number;
  classesSinceLastAward: number;
  active: boolean;
  /** What saving writes to the student with `studentId`. */
  changedFields: ImportChangedField[];
  /** Students of this name at the time of the preview. Saving compares it with the current number, so that a retry adds nobody twice. */
  namesakeCount: number;
};
export type ImportSkipReason =
  | 'name_missing'
  | 'name_too_long'
  | 'not_a_student'
  | 'extra_cells'
  | 'rank_unknown'
  | 'stripes_invalid'
  | 'stripes_conflict'
  | 'too_many_stripes'
  | 'class_count_invalid'
  | 'status_unknown'
  | 'namesake_undecided';
export type ImportSkippedRow = {
  rowNumber: number;
  displayName: string;
  reason: ImportSkipReason;
  /** The text that `reason` is about, if any. */
  value: string;
};
export type ImportNamesakeGroup = {
  displayName: string;
  rowCount: number;
  studentCount: number;
  /** A client may save one option in place of that row, or none. */
  choices: {
    rowNumber: number;
    options: ImportRow[];
  }[];
};
export type ImportUnknownRank = {
  text: string;
  rowCount: number;
  /** From `rankMappings`. */
  beltId: string | null;
};
export type ImportColumnRole =
  | 'name'
  | 'firstName'
  | 'lastName'
  | 'rank'
  | 'stripes'
  | 'classCount'
  | 'status'
  | 'studentId'
  | 'ignore';
export type ImportColumn = {
  title: string;
  role: ImportColumnRole;
  samples: string[];
};
export type ImportPreview = {
  /** Post them back to save them. */
  rows: ImportRow[];
  skippedRows: ImportSkippedRow[];
  namesakeGroups: ImportNamesakeGroup[];
  unknownRanks: ImportUnknownRank[];
  columns: ImportColumn[];
  /** 0 when no row is read as column titles. */
  headerRow: number;
  /** The row to offer as `headerRow`. */
  likelyHeaderRow: number;
  sheetNames: string[];
  sheetIndex: number;
  problem:
    | ('sheets_ambiguous' | 'name_column_missing' | 'columns_ambiguous' | null)
    | ('sheets_ambiguous' | 'name_column_missing' | 'columns_ambiguous' | null);
};
export type ImportResult = {
  addedCount: number;
  updatedCount: number;
  unchangedCount: number;
};
export type ConfirmedImportRow = {
  studentId?: string | null;
  displayName: string;
  beltId: string;
  stripes: number;
  classesSinceLastAward?: number;
  active: boolean;
  changedFields?: ImportChangedField[];
  namesakeCount?: number;
};
export type SaveImportRequest = {
  rows: ConfirmedImportRow[];
};
