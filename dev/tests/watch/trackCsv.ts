export function formatTrackCsv(samples) {
  const rows = samples.map(({ timeS, lat, lon, speedMps }) => [timeS, lat, lon, speedMps].join());
  return ['time_s,lat,lon,speed_mps', ...rows].join('\n');
}
