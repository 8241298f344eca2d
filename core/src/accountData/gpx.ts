import { KMH_PER_MPS, SECOND_MS } from '../common';
import { partitionRides, type Ride, type Session } from '../sessions';

const GPX_ATTRIBUTES = [
  'version="1.1"',
  'creator="Alun"',
  'xmlns="http://www.topografix.com/GPX/1/1"',
  'xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v2"',
].join(' ');

/** XML 1.0 cannot represent these characters, even as references. */
const INVALID_XML_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

function formatTextElement(name: string, text: string | null): string {
  if (text === null) return '';
  const escapedText = text
    .replace(INVALID_XML_CHARACTERS, '\uFFFD')
    .replace(/[<>&\r]/g, (character) => `&#${character.charCodeAt(0)};`);
  return `<${name}>${escapedText}</${name}>`;
}

function formatTimeElement(time: number): string {
  return `<time>${new Date(Math.round(time)).toISOString()}</time>`;
}

function formatTrack({ startS, points }: Ride, name: string, startedAt: number): string[] {
  if (points.length === 0) return [];
  const pointLines = points.map(({ t, lat, lon, speedKmh }) => {
    const time = formatTimeElement(startedAt + (startS + t) * SECOND_MS);
    const speed = `<gpxtpx:speed>${(speedKmh / KMH_PER_MPS).toFixed(3)}</gpxtpx:speed>`;
    const extensions = `<extensions><gpxtpx:TrackPointExtension>${speed}</gpxtpx:TrackPointExtension></extensions>`;
    return `<trkpt lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}">${time}${extensions}</trkpt>`;
  });
  return [
    `<trk><name>${name}</name><type>surfing</type><trkseg>`,
    ...pointLines,
    '</trkseg></trk>',
  ];
}

/** Returns a GPX 1.1 document with one track per ride that still has positions, waves first. */
export function formatSessionGpx(
  { startedAt, spotName, note, corrections }: Session,
  rides: readonly Ride[],
): string {
  const { waves, excludedRides } = partitionRides(rides, corrections);
  const description = formatTextElement('name', spotName) + formatTextElement('desc', note);
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    `<gpx ${GPX_ATTRIBUTES}>`,
    `<metadata>${description}${formatTimeElement(startedAt)}</metadata>`,
    ...waves.flatMap(({ ride }, index) => formatTrack(ride, `Wave ${index + 1}`, startedAt)),
    ...excludedRides.flatMap(({ ride, exclusionReason }) =>
      formatTrack(ride, `Not counted (${exclusionReason})`, startedAt),
    ),
    '</gpx>\n',
  ].join('\n');
}
