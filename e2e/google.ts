import { GoogleServer } from '@/test/google-server';

/** Answers for Google inside the browser, so that no request leaves it. */
export async function routeGoogle(context) {
  const google = Object.assign(new GoogleServer(), { reachable: true });
  await context.route('https://accounts.google.com/**', (route) => {
    const target = JSON.stringify(google.consent(route.request().url()));
    return route.fulfill({
      contentType: 'text/html',
      body: `<script>location.replace(${target})</script>`,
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
