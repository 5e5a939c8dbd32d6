// A browser has no keychain, so secrets last only as long as the tab.

export async function readSecret(key: string): Promise<string | null> {
  return sessionStorage.getItem(key);
}

export async function writeSecret(key: string, value: string): Promise<void> {
  sessionStorage.setItem(key, value);
}

export async function deleteSecret(key: string): Promise<void> {
  sessionStorage.removeItem(key);
}
