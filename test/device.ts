/** What the system tells the app under Jest. The zone is never the process's own. */
export const device = {
  zone: 'Europe/London',
  languageTag: 'en-US',
  calendar: 'gregory',
  online: true,
  /** The link that launched the app. */
  link: null,
  networkListeners: new Set(),
  /** Where the browser ends up after Google's sign-in page, or null if the user closes it. */
  signIn: (_url) => null,

  reset() {
    Object.assign(device, {
      zone: 'Europe/London',
      languageTag: 'en-US',
      calendar: 'gregory',
      online: true,
    });
  },

  /** Android can announce the state from before the change. */
  setOnline(online, { announced = online } = {}) {
    device.online = online;
    for (const listener of device.networkListeners) listener({ isConnected: announced });
  },
};

const calendars = () => [
  { timeZone: device.zone, calendar: device.calendar, uses24hourClock: false, firstWeekday: 2 },
];

export const localization = {
  getCalendars: calendars,
  useCalendars: calendars,
  getLocales: () => [{ languageTag: device.languageTag }],
};

export const network = {
  getNetworkStateAsync: async () => ({ isConnected: device.online }),
  addNetworkStateListener(listener) {
    device.networkListeners.add(listener);
    return { remove: () => device.networkListeners.delete(listener) };
  },
};

export const webBrowser = {
  async openAuthSessionAsync(url) {
    const answer = device.signIn(url);
    return answer ? { type: 'success', url: answer } : { type: 'cancel' };
  },
};
