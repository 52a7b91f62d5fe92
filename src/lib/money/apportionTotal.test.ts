import fc from 'fast-check';

import { apportionTotal } from './apportionTotal';

test.each([
  [100, [300, 700], [30, 70]],
  [100, [1, 1, 1], [34, 33, 33]],
  [10, [1, 0, 2], [3, 0, 7]],
  [0, [0, 0], [0, 0]],
  [9_999_999_999, [5_000_000_001, 4_999_999_999], [5_000_000_000, 4_999_999_999]],
])('splits %i by %j into %j', (total, weights, expected) => {
  expect(apportionTotal(total, weights)).toEqual(expected);
});

test.each([
  [100, []],
  [100, [0, 0]],
  [100, [2, -1]],
  [-1, [1]],
])('throws for the total %i and the weights %j', (total, weights) => {
  expect(() => apportionTotal(total, weights)).toThrow(RangeError);
});

const amount = fc.integer({ min: 1, max: 10_000_000_000 });
const amounts = fc.array(amount, { minLength: 1 });

function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

test('returns shares that add up to the total', () => {
  const property = fc.property(amount, amounts, (total, weights) => {
    expect(sumValues(apportionTotal(total, weights))).toBe(total);
  });
  fc.assert(property, { seed: 1 });
});

test('keeps each share within one unit of its exact proportion', () => {
  const property = fc.property(amount, amounts, (total, weights) => {
    const errors = apportionTotal(total, weights).map((share, index) =>
      Math.abs(share - (total * weights[index]) / sumValues(weights)),
    );
    expect(Math.max(...errors)).toBeLessThan(1);
  });
  fc.assert(property, { seed: 1 });
});
