// A browser has no secure store.
const TOKEN_KEY = 'garita-preview:token';

export async function readToken() {
  return localStorage.getItem(TOKEN_KEY);
}

export async function writeToken(token) {
  localStorage.setItem(TOKEN_KEY, token);
}

export async function deleteToken() {
  localStorage.removeItem(TOKEN_KEY);
}
