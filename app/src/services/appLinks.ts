export const APP_SCHEME = 'alun';
export const PRIVACY_POLICY_LINK = `${APP_SCHEME}://privacy`;
