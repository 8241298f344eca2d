import Papa from 'papaparse';

const DELIMITERS = [',', ';', '\t', '|'];
/** Title rows can precede the header. */
const MAX_HEADER_ROW_COUNT = 50;

export interface CsvRow {
  lineNumber: number;
  cells: string[];
}

export interface CsvTable {
  header: CsvRow;
  rows: CsvRow[];
}

/** Makes "Wave Height (m)", "wave_height_m" and "waveHeightM" the same column. */
export function normalizeColumnName(name: string): string {
  return name.toLowerCase().replace(/[^a-z0-9]/g, '');
}

function parseRows(text: string, delimiter: string): CsvRow[] {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter });
  let nextLineNumber = 1;
  const rows = data.map((cells) => {
    const lineNumber = nextLineNumber;
    // A quoted cell can span lines.
    nextLineNumber += cells.join('').split('\n').length;
    return { lineNumber, cells: cells.map((cell) => cell.trim()) };
  });
  const [error] = errors;
  if (error) throw new Error(`line ${rows[error.row ?? 0]?.lineNumber}: ${error.message}`);
  return rows;
}

/**
 * Returns the first row that has every one of `keyColumns`, and the rows after it, without empty
 * rows, `#` comments and repetitions of the header.
 */
export function parseCsvTable(text: string, keyColumns: readonly string[]): CsvTable {
  const normalizedText = text.replace(/\r\n?/g, '\n');
  const isHeader = (cells: string[]): boolean =>
    keyColumns.every((column) =>
      cells.map(normalizeColumnName).includes(normalizeColumnName(column)),
    );
  const delimiter = DELIMITERS.find((candidate) =>
    Papa.parse<string[]>(normalizedText, {
      delimiter: candidate,
      preview: MAX_HEADER_ROW_COUNT,
    }).data.some(isHeader),
  );
  const rows = delimiter === undefined ? [] : parseRows(normalizedText, delimiter);
  const header = rows.find(({ cells }) => isHeader(cells));
  if (header === undefined) {
    throw new Error(`no header row names ${keyColumns.join(' and ')}; expected a UTF-8 CSV file`);
  }
  return {
    header,
    rows: rows.filter(
      ({ lineNumber, cells }) =>
        lineNumber > header.lineNumber &&
        cells.some((cell) => cell !== '') &&
        !cells[0]?.startsWith('#') &&
        cells.join() !== header.cells.join(),
    ),
  };
}
