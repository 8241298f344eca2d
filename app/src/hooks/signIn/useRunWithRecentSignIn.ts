import { getErrorReason } from '@alun/core';
import { useNavigation } from '@react-navigation/native';

/**
 * Runs `sendRequest`. When the server requires a recent sign-in, it opens reauthentication and runs
 * `sendRequest` once more on return, which rejects with `recentSignInRequired` if the user cancelled.
 */
export function useRunWithRecentSignIn(): <Result>(
  sendRequest: () => Promise<Result>,
) => Promise<Result> {
  const navigation = useNavigation();
  return async (sendRequest) => {
    try {
      return await sendRequest();
    } catch (error) {
      if (getErrorReason(error) !== 'recentSignInRequired' || !navigation.isFocused()) throw error;
    }
    await new Promise<void>((resolve) => {
      const unsubscribe = navigation.addListener('focus', () => {
        unsubscribe();
        resolve();
      });
      navigation.navigate('SignIn', { isReauthentication: true });
    });
    return sendRequest();
  };
}
