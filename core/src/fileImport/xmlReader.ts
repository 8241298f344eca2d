import { parseISO } from 'date-fns/parseISO';
import sax from 'sax';
import { CHUNK_BYTE_COUNT, type FilePoint, type PointBatch } from './filePoint';
import { FileImportError } from './importError';

// Far above what GPX and TCX use. They bound the parser's memory.
const MAX_ELEMENT_DEPTH = 64;
const MAX_ATTRIBUTE_COUNT = 256;
const DATE_TIME_PATTERN = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d:\d\d(?:[.,]\d+)?(Z|[+-]\d\d(?::?\d\d)?)?$/;

// Names are in lower case and without their namespace prefix, which varies between exporters.
const ROOT_NAMES = ['gpx', 'trainingcenterdatabase'];
const POINT_NAMES = ['trkpt', 'trackpoint'];
const FIELDS_BY_NAME = new Map<string, keyof FilePoint>([
  ['time', 'time'],
  ['lat', 'lat'],
  ['latitudedegrees', 'lat'],
  ['lon', 'lon'],
  ['longitudedegrees', 'lon'],
  ['speed', 'speedMps'],
  ['wtemp', 'waterTempC'],
]);

/** Streams the track points of a GPX or TCX document. */
export function* readXmlPoints(bytes: Uint8Array): Generator<PointBatch> {
  const points: FilePoint[] = [];
  const parser = createPointParser((point) => points.push(point));
  const decoder = new TextDecoder();
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    const chunk = bytes.subarray(offset, offset + CHUNK_BYTE_COUNT);
    parser.write(decoder.decode(chunk, { stream: true }));
    yield { points: points.splice(0), endOffset: offset + chunk.length };
  }
  parser.close();
}

interface PointParser {
  write(text: string): void;
  close(): void;
}

function createPointParser(onPoint: (point: FilePoint) => void): PointParser {
  const parser = sax.parser(true);
  let hasRoot = false;
  let depth = 0;
  let attributeCount = 0;
  let point: FilePoint | null = null;
  let text = '';

  parser.onattribute = () => {
    attributeCount += 1;
    if (attributeCount > MAX_ATTRIBUTE_COUNT)
      throwParseError(`attribute count exceeds ${MAX_ATTRIBUTE_COUNT}`);
  };
  parser.onopentag = (tag) => {
    const name = normalizeName(tag.name);
    if (!hasRoot && !ROOT_NAMES.includes(name)) throw createFormatError();
    hasRoot = true;
    depth += 1;
    if (depth > MAX_ELEMENT_DEPTH) throwParseError(`element depth exceeds ${MAX_ELEMENT_DEPTH}`);
    attributeCount = 0;
    text = '';
    if (!POINT_NAMES.includes(name)) return;
    point = { time: null, lat: null, lon: null, speedMps: null, waterTempC: null };
    for (const [key, value] of Object.entries(tag.attributes)) {
      setField(point, normalizeName(key), String(value));
    }
  };
  parser.ontext = parser.oncdata = (fragment) => {
    if (point !== null) text += fragment;
  };
  parser.onclosetag = (qualifiedName) => {
    depth -= 1;
    if (point === null) return;
    const name = normalizeName(qualifiedName);
    setField(point, name, text);
    if (!POINT_NAMES.includes(name)) return;
    onPoint(point);
    point = null;
  };
  parser.onerror = (error) => throwParseError(error.message.replace(/\n.*/g, ''));

  function throwParseError(description: string): never {
    if (!hasRoot) throw createFormatError();
    throw new FileImportError(
      'corrupt',
      `malformed XML on line ${parser.line + 1}: ${description}`,
    );
  }

  return {
    write: (chunk) => parser.write(chunk),
    close() {
      if (!hasRoot) throw createFormatError();
      if (depth > 0)
        throw new FileImportError(
          'truncated',
          'the file is truncated: its root element is not closed',
        );
    },
  };
}

function createFormatError(): FileImportError {
  return new FileImportError('unsupportedFormat', 'the file is not FIT, nor GPX or TCX in UTF-8');
}

function normalizeName(qualifiedName: string): string {
  return qualifiedName.slice(qualifiedName.indexOf(':') + 1).toLowerCase();
}

function setField(point: FilePoint, name: string, text: string): void {
  const field = FIELDS_BY_NAME.get(name);
  if (field === undefined) return;
  const value = field === 'time' ? parseDateTime(text.trim()) : parseDecimal(text.trim());
  // The first value wins, since an extension can reuse the name of a standard element.
  if (Number.isFinite(value)) point[field] ??= value;
}

/** Both formats define times as UTC, so one without an offset is not read as local time. */
function parseDateTime(text: string): number {
  const match = DATE_TIME_PATTERN.exec(text);
  return match === null ? NaN : parseISO(match[1] === undefined ? `${text}Z` : text).getTime();
}

/** Exporters that format numbers in the phone's locale write a decimal comma. */
function parseDecimal(text: string): number {
  return text === '' ? NaN : Number(text.replace(',', '.'));
}
