import { withMainActivity, type ConfigPlugin } from 'expo/config-plugins';
import { PRIVACY_POLICY_LINK } from '../src/services/appLinks';

const SUPER_ON_CREATE = 'super.onCreate(null)';
const CLASS_END = /}\s*$/;

const METHODS = `
  override fun onNewIntent(intent: android.content.Intent) {
    redirectHealthRationale(intent)
    super.onNewIntent(intent)
  }

  private fun redirectHealthRationale(intent: android.content.Intent) {
    if (intent.action == "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE" ||
        intent.action == "android.intent.action.VIEW_PERMISSION_USAGE") {
      intent.action = android.content.Intent.ACTION_VIEW
      intent.data = android.net.Uri.parse("${PRIVACY_POLICY_LINK}")
    }
  }
}
`;

/**
 * Health Connect opens the main activity to show the privacy policy. React Native reports only
 * ACTION_VIEW intents to JavaScript, so the activity rewrites that intent as a link.
 */
export const withHealthRationale: ConfigPlugin = (config) =>
  withMainActivity(config, (activity) => {
    const { contents } = activity.modResults;
    if (contents.includes('redirectHealthRationale')) return activity;
    if (!contents.includes(SUPER_ON_CREATE))
      throw new Error(`MainActivity.kt does not contain ${SUPER_ON_CREATE}`);
    activity.modResults.contents = contents
      .replace(SUPER_ON_CREATE, `redirectHealthRationale(intent)\n    ${SUPER_ON_CREATE}`)
      .replace(CLASS_END, METHODS);
    return activity;
  });
