/** Marks a file as BowIn's own export, whose names are imported exactly as written. */
export const STUDENT_ID_TITLE = 'BowIn ID';

export const STUDENT_COLUMN_TITLES = [
  'Name',
  'Belt',
  'Stripes',
  'Classes Since Promotion',
  'Status',
  'Last Class',
  STUDENT_ID_TITLE,
];
