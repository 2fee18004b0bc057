import * as fc from 'fast-check';
import { moveRow, removeRow } from './queue-rows';

const ITEMS = ['a', 'b', 'c', 'd', 'e', 'f', 'g', 'h'];
const rows = { rowCount: ITEMS.length, getItem: (index) => ITEMS[index] };
const rowIndex = fc.nat(ITEMS.length - 1);
const readItems = ({ rowCount, getItem }) =>
  Array.from({ length: rowCount }, (_, index) => getItem(index));

test('moveRow agrees with moving an element of an array', async () => {
  await fc.assert(
    fc.property(rowIndex, rowIndex, (fromIndex, toIndex) => {
      const expected = [...ITEMS];
      expected.splice(toIndex, 0, ...expected.splice(fromIndex, 1));
      expect(readItems(moveRow(rows, { fromIndex, toIndex }))).toEqual(expected);
    }),
    { seed: 1 },
  );
});

test('removeRow agrees with removing an element of an array', async () => {
  await fc.assert(
    fc.property(rowIndex, (removedIndex) => {
      expect(readItems(removeRow(rows, removedIndex))).toEqual(
        ITEMS.filter((_, index) => index !== removedIndex),
      );
    }),
    { seed: 1 },
  );
});
