import { DATA_ITEM_IDS, DATA_ITEMS, listStoreDisclosures } from '@alun/core';
import { format } from 'prettier';
import { accountData } from '@/i18n/messages/accountData';
import { createPrivacyManifest } from '../../../app/config/privacyManifest';

/** The name of each StoreDataType in App Store Connect and in the Play Console. */
const FORM_NAMES = {
  CoarseLocation: ['Location: Coarse Location', 'Location: Approximate location'],
  EmailAddress: ['Contact Info: Email Address', 'Personal info: Email address'],
  Fitness: ['Health & Fitness: Fitness', 'Health and fitness: Fitness info'],
  OtherDataTypes: ['Other Data: Other Data Types', 'App activity: Other actions'],
  OtherDiagnosticData: [
    'Diagnostics: Other Diagnostic Data',
    'App info and performance: Diagnostics',
  ],
  OtherUserContent: [
    'User Content: Other User Content',
    'App activity: Other user-generated content',
  ],
  PhoneNumber: ['Contact Info: Phone Number', 'Personal info: Phone number'],
  PreciseLocation: ['Location: Precise Location', 'Location: Precise location'],
  PurchaseHistory: ['Purchases: Purchase History', 'Financial info: Purchase history'],
  UserID: ['Identifiers: User ID', 'Personal info: User IDs'],
};

const PLAY_PURPOSES = {
  appFunctionality: 'App functionality',
  accountManagement: 'Account management',
  security: 'Fraud prevention, security, and compliance',
};

const listTitles = (itemIds) => itemIds.map((id) => accountData.en.items[id].title).join('; ');

const formatTable = (header, rows) =>
  [header, header.map(() => '---'), ...rows].map((cells) => `| ${cells.join(' | ')} |`).join('\n');

export function renderStorePrivacyPage() {
  const disclosures = listStoreDisclosures();
  const appStoreRows = disclosures.map(({ storeType, itemIds }) => [
    FORM_NAMES[storeType][0],
    listTitles(itemIds),
  ]);
  const playRows = disclosures.map(({ storeType, itemIds }) => [
    FORM_NAMES[storeType][1],
    itemIds.includes('requestLogs') ? 'Required' : 'Optional',
    [...new Set(itemIds.map((id) => PLAY_PURPOSES[DATA_ITEMS[id].purpose]))].join('; '),
  ]);
  const apiRows = createPrivacyManifest().NSPrivacyAccessedAPITypes.map((api) => [
    `\`${api.NSPrivacyAccessedAPIType}\``,
    api.NSPrivacyAccessedAPITypeReasons.join(', '),
  ]);
  const page = `# Store privacy answers

The answers for App Store Connect and the Play Console. This page is generated from the
[data inventory](account-data.md), and a test fails when it is stale. To regenerate it, run
\`npx vitest run --project unit dev/tests/accountData --update\`.

Both stores count data as collected once it leaves the device. These never reach the server, so
they are not declared: ${listTitles(DATA_ITEM_IDS.filter((id) => !DATA_ITEMS[id].storeType))}.

## App Store: App Privacy

Every type is linked to the user, is not used for tracking, and has the purpose App Functionality.
The iOS privacy manifest declares the same types.

${formatTable(['Data type', 'In the app'], appStoreRows)}

The manifest also declares the required-reason APIs that the app's libraries call.

${formatTable(['API category', 'Reasons'], apiRows)}

## Google Play: Data safety

Every type is collected, is not shared, and is not processed ephemerally. Data is encrypted in
transit, and users can delete it, and their account, in the app. A type is optional when the app
works without it.

${formatTable(['Data type', 'Collection', 'Purposes'], playRows)}

## Before submitting

- The Mapbox SDK is outside the inventory. Its telemetry is off, but it requests tiles and sends an
  anonymous id for billing. Add what its own privacy manifest and Data safety guidance declare.
- Play also asks for a web page where users can request deletion.
- The stores rename form entries from time to time, so compare the names above with the forms.
`;
  return format(page, { parser: 'markdown' });
}
