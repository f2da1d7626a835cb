import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'garita.v1.token';

export function readToken() {
  return SecureStore.getItemAsync(TOKEN_KEY);
}

export function writeToken(token) {
  return SecureStore.setItemAsync(TOKEN_KEY, token);
}

export function deleteToken() {
  return SecureStore.deleteItemAsync(TOKEN_KEY);
}
