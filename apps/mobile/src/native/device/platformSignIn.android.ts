import { GoogleSignin } from '@react-native-google-signin/google-signin';

import type { PlatformSignIn } from '../platformSignIn';

export const platformSignIn: PlatformSignIn = {
  provider: 'google',
  async requestCredential(clientId) {
    GoogleSignin.configure({ webClientId: clientId });
    await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
    // Without this, Google reuses the last account and shows no account chooser.
    await GoogleSignin.signOut();
    const response = await GoogleSignin.signIn();
    if (response.type === 'cancelled') {
      return null;
    }
    const { idToken } = response.data;
    if (idToken === null) {
      throw new Error(`Google returned no idToken for clientId ${clientId}`);
    }
    return { idToken };
  },
};
