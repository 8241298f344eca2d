import { FitBaseType, FitEncoder, type FitEncoderField } from 'fit-file-parser/encoder';
import { SECOND_MS } from '../src/common';
import type { TrackSample } from '../src/detection';
import { buildTrack } from './syntheticTrack';

const FIT_RECORD_MESSAGE_NUMBER = 20;
const SEMICIRCLES_PER_DEGREE = 2 ** 31 / 180;

/** Five minutes at Uluwatu in 27 °C water, with waves of 10 s (50 m) and 15 s (100 m, 24 km/h). */
export function buildTwoWaveTrack(): TrackSample[] {
  const samples = buildTrack(
    [
      [60, 0],
      [10, 18],
      [5, 0],
      [50, 3.6, 180],
      [60, 0],
      [15, 24],
      [100, 0],
    ],
    { hasDeviceSpeed: true },
  );
  return samples.map((sample) => ({ ...sample, waterTempC: 27 }));
}

export function buildGpxFile(samples: readonly TrackSample[], startedAt: number): Uint8Array {
  const points = samples.flatMap(({ timeS, lat, lon, waterTempC }) => {
    if (lat === null || lon === null) return [];
    const extensions = wrapValue(waterTempC, 'extensions', 'tpx:TrackPointExtension', 'tpx:wtemp');
    const time = wrapValue(formatTime(startedAt, timeS), 'time');
    return `<trkpt lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}">${time}${extensions}</trkpt>`;
  });
  return encodeXml(
    `<gpx version="1.1" creator="Alun" xmlns="http://www.topografix.com/GPX/1/1" xmlns:tpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v1">${wrapValue(points.join('\n'), 'trk', 'trkseg')}</gpx>`,
  );
}

export function buildTcxFile(samples: readonly TrackSample[], startedAt: number): Uint8Array {
  const points = samples.map(({ timeS, lat, lon, speedMps }) => {
    const coordinates = wrapValue(lat, 'LatitudeDegrees') + wrapValue(lon, 'LongitudeDegrees');
    const children = [
      wrapValue(formatTime(startedAt, timeS), 'Time'),
      wrapValue(coordinates || null, 'Position'),
      wrapValue(speedMps, 'Extensions', 'ns3:TPX', 'ns3:Speed'),
    ];
    return wrapValue(children.join(''), 'Trackpoint');
  });
  return encodeXml(
    `<TrainingCenterDatabase xmlns="http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2" xmlns:ns3="http://www.garmin.com/xmlschemas/ActivityExtension/v2">${wrapValue(points.join('\n'), 'Activities', 'Activity', 'Lap', 'Track')}</TrainingCenterDatabase>`,
  );
}

export function buildFitFile(samples: readonly TrackSample[], startedAt: number): Uint8Array {
  const encoder = new FitEncoder();
  for (const sample of samples) writeFitRecord(encoder, sample, startedAt);
  return encoder.close();
}

export function writeFitRecord(encoder: FitEncoder, sample: TrackSample, startedAt: number): void {
  const fields: FitEncoderField[] = [];
  function addField(
    number: number,
    size: number,
    baseType: FitBaseType,
    value?: number | null,
    scale = 1,
  ): void {
    if (typeof value === 'number')
      fields.push({ number, size, baseType, value: Math.round(value * scale) });
  }
  const timestamp = FitEncoder.toFitTimestamp(new Date(startedAt + sample.timeS * SECOND_MS));
  addField(253, 4, FitBaseType.Uint32, timestamp);
  addField(0, 4, FitBaseType.Sint32, sample.lat, SEMICIRCLES_PER_DEGREE);
  addField(1, 4, FitBaseType.Sint32, sample.lon, SEMICIRCLES_PER_DEGREE);
  addField(73, 4, FitBaseType.Uint32, sample.speedMps, 1000);
  addField(13, 1, FitBaseType.Sint8, sample.waterTempC);
  encoder.writeMessage(FIT_RECORD_MESSAGE_NUMBER, fields);
}

/** Nests `value` in the elements `names`, outermost first. A missing value gives no element. */
function wrapValue(value: string | number | null | undefined, ...names: string[]): string {
  if (value === null || value === undefined) return '';
  return names.reduceRight((content, name) => `<${name}>${content}</${name}>`, String(value));
}

function formatTime(startedAt: number, timeS: number): string {
  return new Date(startedAt + timeS * SECOND_MS).toISOString();
}

function encodeXml(root: string): Uint8Array {
  return new TextEncoder().encode(`<?xml version="1.0" encoding="UTF-8"?>\n${root}`);
}
