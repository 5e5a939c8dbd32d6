// Part of the service worker. Chromium compiles every function of a script that is cached during
// install, and loading all that slows each launch. Stored again, a script gets the
// ordinary code cache, which holds only what a launch runs.
addEventListener('activate', (event) => {
  async function storeScriptsAgain() {
    for (const name of await caches.keys()) {
      const cache = await caches.open(name);
      for (const request of await cache.keys()) {
        const isScript = new URL(request.url).pathname.endsWith('.js');
        const response = isScript && (await cache.match(request));
        if (response) await cache.put(request, response);
      }
    }
  }
  event.waitUntil(storeScriptsAgain());
});
