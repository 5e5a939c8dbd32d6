import { GoogleServer } from '@/test/google-server';

/** Answers for Google inside the browser, so that no request leaves it. */
export async function routeGoogle(context, server = new GoogleServer()) {
  const google = Object.assign(server, { reachable: true, consents: true, cutsOff: true });
  await context.route('https://accounts.google.com/**', (route) => {
    const target = JSON.stringify(google.consent(route.request().url()));
    return route.fulfill({
      // It cuts the sign-in window off from the planner's, as Google's own page may.
      headers: google.cutsOff ? { 'cross-origin-opener-policy': 'same-origin' } : {},
      contentType: 'text/html',
      body: google.consents ? `<script>location.replace(${target})</script>` : 'Choose an account',
    });
  });
  await context.route('https://*.googleapis.com/**', async (route) => {
    if (!google.reachable) return route.abort('internetdisconnected');
    const request = route.request();
    const { status, text } = await google.handle({
      method: request.method(),
      url: request.url(),
      authorization: request.headers().authorization,
      body: request.postData() ?? undefined,
    });
    const headers = { 'access-control-allow-origin': '*' };
    return route.fulfill({ status, headers, contentType: 'application/json', body: text });
  });
  return google;
}
