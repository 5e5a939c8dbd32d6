// Part of the service worker. A new build deletes the files of the old one as it takes over, and a
// page that is launching at that moment still needs them. They are kept here until the next build.
addEventListener('install', (event) => {
  async function keepInstalledFiles() {
    await caches.delete('previous-build');
    const names = await caches.keys();
    const kept = await caches.open('previous-build');
    for (const name of names) {
      const installed = await caches.open(name);
      for (const request of await installed.keys()) {
        const response = await installed.match(request);
        if (response) await kept.put(new URL(request.url).pathname, response);
      }
    }
  }
  if (registration.active) event.waitUntil(keepInstalledFiles());
});
