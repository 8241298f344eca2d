import { roundTo } from '@alun/core';

/** Prints named rows, with numbers rounded to three decimals. */
export function printTable(rows: readonly (readonly [name: string, row: object])[]): void {
  console.table(Object.fromEntries(rows.map(([name, row]) => [name, roundCells(row)])));
}

function roundCells(row: object): object {
  return Object.fromEntries(
    Object.entries(row).map(([column, cell]) => [
      column,
      typeof cell === 'number' ? roundTo(cell, 3) : cell,
    ]),
  );
}
