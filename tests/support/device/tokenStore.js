let storedToken = null;

export async function readToken() {
  return storedToken;
}

export async function writeToken(token) {
  storedToken = token;
}

export async function deleteToken() {
  storedToken = null;
}
