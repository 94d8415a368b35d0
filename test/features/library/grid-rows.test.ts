import { createDatedGridRows, createGridRows } from '@/features/library/utils/grid-rows';

test('the last row holds the remainder', () => {
  expect(createGridRows([1, 2, 3], 2)).toEqual([{ items: [1, 2] }, { items: [3] }]);
});

test('each local day starts a row with a heading', () => {
  const dates = [new Date(2027, 0, 2, 23), new Date(2027, 0, 2, 12), new Date(2027, 0, 2, 0), new Date(2027, 0, 1, 23)];
  const [first, second, third, fourth] = dates.map((date) => ({ createdAt: date.toISOString() }));
  expect(createDatedGridRows([first, second, third, fourth], 2)).toEqual([
    { headingDate: first.createdAt, items: [first, second] },
    { items: [third] },
    { headingDate: fourth.createdAt, items: [fourth] },
  ]);
});
