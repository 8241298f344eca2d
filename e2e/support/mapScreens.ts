import { sharedContext } from './fixtures';

/** The returned array collects the `{ operation, input }` of each request to the forecast callable. */
export function recordForecastRequests({ page }) {
  const requests = [];
  page.on('request', (request) => {
    if (request.method() !== 'POST' || !request.url().endsWith('/forecast')) return;
    const { operation, input } = request.postDataJSON().data;
    requests.push({ operation, input });
  });
  return requests;
}

export function getSearchField({ page }) {
  return page.getByRole('textbox', { name: 'Search spot or region' });
}

export function getSpotRows({ page }) {
  return page.getByTestId('spot-list').getByTestId('spot-row');
}

export function getFavouriteToggle({ page }) {
  return page.getByRole('switch', { name: 'Favourite' });
}

export async function openSpotPreview(app, name) {
  await app.openTab('Map');
  await getSearchField(app).fill(name);
  await app.page.getByRole('button', { name: /spots? found/, expanded: true }).waitFor();
  await getSpotRows(app).filter({ hasText: name }).first().click();
  return app.page.getByTestId('spot-preview');
}

/** Edits the forecast callable's responses for one phone, since the seed data is shared. */
export function editForecastResponses({ page }, editResult) {
  return page.route('**/forecast', async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    editResult(json.result);
    await route.fulfill({ response, json });
  });
}

/** Stores the list as if another phone had uploaded it. */
export function writeServerFavourites({ userId }, spotIds) {
  return sharedContext.firestore.doc(`users/${userId}/favourites/list`).set({
    schemaVersion: 1,
    favourites: spotIds.map((spotId) => ({ spotId, createdAt: 0 })),
    appliedOperationIds: [],
  });
}
