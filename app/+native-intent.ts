/** On a device expo-auth-session takes Google's answer itself, and the router must stay put. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return path.includes(':/oauthredirect') ? null : path;
}
