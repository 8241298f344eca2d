import { strFromU8, unzipSync } from 'fflate';
import sax from 'sax';

export const MARKUP_NOTE = `Waves <2 m & "glassy", Kadek's best ]]></desc> 🏄‍♀️🌊\r\nombak bagus`;

export function readArchive(bytes) {
  const texts = Object.fromEntries(
    Object.entries(unzipSync(bytes)).map(([path, entry]) => [path, strFromU8(entry)]),
  );
  const readJson = (path) => JSON.parse(texts[path]);
  const findPath = (suffix) => Object.keys(texts).find((path) => path.endsWith(suffix));
  return {
    texts,
    readJson,
    manifest: readJson('manifest.json'),
    gpxPaths: Object.keys(texts).filter((path) => path.endsWith('.gpx')),
    readGpx: (sessionId) => parseGpx(texts[findPath(`_${sessionId}.gpx`)]),
    readMeasurements: (sessionId) => readJson(findPath(`_${sessionId}.json`)),
    readSessions: (category) => readJson(`${category}.json`).sessions,
  };
}

/** Uses a strict XML parser, which throws on a malformed document. */
function parseGpx(text) {
  const gpx = { description: null, trackCount: 0, points: [] };
  const parser = sax.parser(true);
  let elementText = '';
  parser.onerror = (error) => {
    throw error;
  };
  parser.ontext = (fragment) => (elementText += fragment);
  parser.onopentag = ({ name, attributes }) => {
    elementText = '';
    if (name === 'trk') gpx.trackCount += 1;
    if (name === 'trkpt')
      gpx.points.push({ lat: Number(attributes.lat), lon: Number(attributes.lon) });
  };
  parser.onclosetag = (name) => {
    if (name === 'desc') gpx.description = elementText;
    if (name === 'time' && gpx.points.length > 0) gpx.points.at(-1).time = elementText;
    if (name === 'gpxtpx:speed') gpx.points.at(-1).speedMps = Number(elementText);
  };
  parser.write(text).close();
  return gpx;
}
