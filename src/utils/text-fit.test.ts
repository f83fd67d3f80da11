import { fitText } from './text-fit';

const SIZES = { min: 14, max: 25 };

it('gives a short name the largest size', () => {
  expect(fitText('Erin', 130, SIZES)).toEqual({ fontSize: 25, lineCount: 1 });
});

it('shrinks a longer name to one line', () => {
  expect(fitText('Maximiliano', 130, SIZES)).toEqual({
    fontSize: 19,
    lineCount: 1,
  });
});

it('wraps a name that does not fit at the smallest size', () => {
  expect(fitText('Wolfeschlegelsteinhausen', 130, SIZES)).toEqual({
    fontSize: 14,
    lineCount: 2,
  });
});

it('allows a full em for each Japanese character', () => {
  expect(fitText('田中美咲', 80, SIZES).fontSize).toBe(20);
});
