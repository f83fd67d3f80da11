export interface Credentials {
  email: string;
  password: string;
}

export interface NewOwner extends Credentials {
  displayName: string;
  /** Gives the account with these credentials another gym. */
  isExistingAccount?: boolean;
}

export interface Owner extends Credentials {
  displayName: string;
  userId: string;
  gymId: string;
}

/** The IPC requests that `entry.mts` answers, each with exactly one reply. */
export type ServerRequest =
  | { type: 'setClockOffset'; offsetMs: number }
  | { type: 'createOwner'; owner: NewOwner };

export type ServerReply<Result> = { result: Result } | { errorMessage: string };
