import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'cuebird.sessionToken';

export interface TokenStore {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export const secureTokenStore: TokenStore = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY),
  // Background playback sends progress while the phone is locked.
  writeToken: (token) =>
    SecureStore.setItemAsync(TOKEN_KEY, token, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK,
    }),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
