export interface Gym {
  id: string;
  name: string;
  timeZone: string;
  staffPinHash: string | null;
  staffPinLength: number | null;
  defaultClassesPerStripe: number;
  createdAt: string;
}
export interface Belt {
  id: string;
  gymId: string;
  name: string;
  colorHex: string;
  accentColorHex: string | null;
  order: number;
  maxStripes: number;
  classesPerStripe: number | null;
  classesBeforePromotion: number | null;
}
export interface Student {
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
}
export interface ClassSlot {
  id: string;
  gymId: string;
  title: string;
  weekday: number;
  startTime: string;
  endTime: string;
  openBeforeMin: number;
  closeAfterStartMin: number;
}
export interface Cancellation {
  id: string;
  slotId: string | null;
  startDate: string;
  endDate: string;
}
export interface SnapshotCheckIn {
  id: string;
  studentId: string;
  createdAt: string;
  deviceId: string;
}
export interface SnapshotSession {
  id: string;
  slotId: string;
  date: string;
  title: string;
  startTime: string;
  endTime: string;
  checkIns: SnapshotCheckIn[];
}
export interface Snapshot {
  revision: number;
  gym: Gym;
  belts: Belt[];
  students: Student[];
  slots: ClassSlot[];
  cancellations: Cancellation[];
  sessions: SnapshotSession[];
}
export type Role = 'owner' | 'instructor';
export interface User {
  id: string;
  email: string;
  displayName: string;
}
export interface GymMembership {
  id: string;
  name: string;
  role: Role;
}
