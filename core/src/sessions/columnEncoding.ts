import { byteLength, fromByteArray, toByteArray } from 'base64-js';

const VALUE_BYTE_COUNT = 4;

/** Field names with their fixed-point scale, in storage order. */
export type ColumnLayout<Field extends string> = readonly (readonly [Field, number])[];

/** Encodes `rows` as base64 of little-endian int32 values in column-major order. */
export function encodeColumns<Field extends string>(
  rows: readonly Record<Field, number>[],
  layout: ColumnLayout<Field>,
): string {
  const bytes = new Uint8Array(rows.length * layout.length * VALUE_BYTE_COUNT);
  const view = new DataView(bytes.buffer);
  let offset = 0;
  for (const [field, scale] of layout) {
    for (const row of rows) {
      const scaled = Math.round(row[field] * scale);
      if (scaled !== (scaled | 0)) {
        throw new RangeError(`${field} multiplied by ${scale} is not a finite 32-bit integer`);
      }
      view.setInt32(offset, scaled, true);
      offset += VALUE_BYTE_COUNT;
    }
  }
  return fromByteArray(bytes);
}

/** Returns a fractional count when `encoded` does not hold a whole number of rows. */
export function countEncodedRows(encoded: string, layout: ColumnLayout<string>): number {
  return byteLength(encoded) / (layout.length * VALUE_BYTE_COUNT);
}

export function decodeColumns<Field extends string>(
  encoded: string,
  layout: ColumnLayout<Field>,
): Record<Field, number>[] {
  const view = new DataView(toByteArray(encoded).buffer);
  const rowCount = countEncodedRows(encoded, layout);
  return Array.from({ length: rowCount }, (_, rowIndex) => {
    const row = {} as Record<Field, number>;
    layout.forEach(([field, scale], columnIndex) => {
      const offset = (columnIndex * rowCount + rowIndex) * VALUE_BYTE_COUNT;
      row[field] = view.getInt32(offset, true) / scale;
    });
    return row;
  });
}
