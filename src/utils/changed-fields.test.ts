import { pickChangedFields } from './changed-fields';

it('keeps only the fields that differ, including falsy values', () => {
  expect(
    pickChangedFields(
      { displayName: 'Erin', stripes: 0, active: false },
      { displayName: 'Erin', stripes: 2, active: true },
    ),
  ).toEqual({ stripes: 0, active: false });
});
