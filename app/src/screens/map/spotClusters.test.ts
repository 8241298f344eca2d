import { BUNDLED_SPOTS } from '@alun/core';
import { expect, test } from 'vitest';
import {
  computeGroupCamera,
  computeSpotCamera,
  createClusterIndex,
  formatClusterName,
  listClusters,
} from './spotClusters';

const index = createClusterIndex(BUNDLED_SPOTS);
const findSpots = (...ids) => BUNDLED_SPOTS.filter(({ id }) => ids.includes(id));

function listAllClusters(zoom, clusterIndex = index) {
  const size = 128 * 2 ** zoom;
  const camera = { center: { lat: -3, lon: 110 }, zoom };
  return listClusters(clusterIndex, camera, { width: size, height: size });
}

test.each([2, 3.4, 8, 12, 17])('puts every spot in exactly one pin at zoom %d', (zoom) => {
  const spotIds = listAllClusters(zoom).flatMap(({ spots }) => spots.map(({ id }) => id));
  expect(spotIds.sort()).toEqual(BUNDLED_SPOTS.map(({ id }) => id).sort());
});

test('omits pins outside the viewport', () => {
  const [uluwatu] = findSpots('uluwatu');
  const clusters = listClusters(index, { center: uluwatu, zoom: 10 }, { width: 390, height: 700 });
  const regions = clusters.flatMap(({ spots }) => spots.map(({ region }) => region));
  expect(new Set(regions)).toEqual(new Set(['Bali']));
});

test('splits every cluster when it is expanded, even in a very small viewport', () => {
  const clusters = [2, 5, 8, 11].flatMap((zoom) => listAllClusters(zoom));
  for (const { spots, expansionZoom } of clusters.filter(({ spots }) => spots.length > 1)) {
    const { zoom } = computeGroupCamera(spots, { width: 230, height: 24 }, expansionZoom);
    const child = listAllClusters(zoom).find((cluster) => cluster.spots.includes(spots[0]));
    expect(child.spots.length).toBeLessThan(spots.length);
  }
});

test('gives a selected spot its own pin, and never zooms out', () => {
  for (const spot of BUNDLED_SPOTS) {
    const { zoom } = computeSpotCamera(index, spot, 3);
    expect(listAllClusters(zoom).map(({ id }) => id)).toContain(`spot/${spot.id}`);
    expect(computeSpotCamera(index, spot, 17.5).zoom).toBe(17.5);
  }
});

test('separates spots at the same position at a finite zoom', () => {
  const [spot] = BUNDLED_SPOTS;
  const duplicateIndex = createClusterIndex([spot, { ...spot, id: 'duplicate' }]);
  const [{ spots, expansionZoom }] = listAllClusters(5, duplicateIndex);
  const { zoom } = computeGroupCamera(spots, { width: 300, height: 300 }, expansionZoom);
  expect(zoom).toBeLessThan(19);
  expect(listAllClusters(zoom, duplicateIndex)).toHaveLength(2);
});

test('lists nothing for an empty catalogue', () => {
  expect(listAllClusters(5, createClusterIndex([]))).toEqual([]);
});

test.each([
  [['uluwatu', 'bingin'], 'Bukit'],
  [['uluwatu', 'keramas'], 'Bali'],
  [['desert-point', 'uluwatu', 'keramas'], 'Bali +'],
])('names the cluster of %j %s', (spotIds, expected) => {
  expect(formatClusterName(findSpots(...spotIds))).toBe(expected);
});
