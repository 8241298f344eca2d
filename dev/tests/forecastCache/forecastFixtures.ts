import { HOUR_MS, packHours } from '@alun/core';

export function createHour(spotId, time, fields = {}) {
  return {
    spotId,
    time,
    fetchedAt: time,
    waveHeightM: 1.5,
    wavePeriodS: 14,
    swellDirDeg: 225,
    windSpeedKmh: 15,
    windDirDeg: 135,
    seaLevelM: 1,
    waterTempC: 27,
    waveSource: 'forecast',
    windSource: 'forecast',
    waterTempSource: 'climatology',
    waveHeightIntervalM: null,
    windSpeedIntervalKmh: null,
    waterTempIntervalC: { low: 26, high: 28 },
    ...fields,
  };
}

/** `getHourFields` returns the fields of the hour at each index that differ from createHour's. */
export function createPackedForecast({
  spotId,
  startTime,
  dayCount = 7,
  getHourFields = (_index) => ({}),
  ...fields
}) {
  const hours = Array.from({ length: dayCount * 24 }, (_hour, index) =>
    createHour(spotId, startTime + index * HOUR_MS, getHourFields(index)),
  );
  return {
    spotId,
    startTime,
    fetchedAt: startTime,
    packedHours: packHours(hours),
    precedingSeaLevelM: null,
    followingSeaLevelM: null,
    tideStation: { name: 'Benoa', distanceKm: 16 },
    waterClimatology: null,
    latestWaterReading: null,
    ...fields,
  };
}
