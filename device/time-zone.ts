const MINUTE = 60_000;

// Etc/GMT has whole hours only. These places have the other offsets, in minutes.
const ODD_ZONES: Record<number, string[]> = {
  [-570]: ['Pacific/Marquesas'],
  [-210]: ['America/St_Johns'],
  [-150]: ['America/St_Johns'],
  210: ['Asia/Tehran'],
  270: ['Asia/Kabul'],
  330: ['Asia/Kolkata'],
  345: ['Asia/Kathmandu'],
  390: ['Asia/Yangon'],
  525: ['Australia/Eucla'],
  570: ['Australia/Darwin'],
  630: ['Australia/Adelaide', 'Australia/Lord_Howe'],
  765: ['Pacific/Chatham'],
  825: ['Pacific/Chatham'],
};

function timeIn(timeZone: string, now: number): string {
  return new Date(now).toLocaleTimeString('en-US', { timeZone });
}

const accepted = new Map<string, boolean>();

function intlAccepts(timeZone: string): boolean {
  if (!accepted.has(timeZone)) {
    try {
      new Intl.DateTimeFormat('en-US', { timeZone });
      accepted.set(timeZone, true);
    } catch {
      accepted.set(timeZone, false);
    }
  }
  return accepted.get(timeZone) === true;
}

/** Minutes ahead of UTC. A name such as `GMT+08:00` is fresher than `Date` is on Hermes. */
function offsetOf(name: string | null, now: number): number {
  const [, sign, hours, minutes = 0] = /^(?:GMT|UTC)([+-])(\d\d?):?(\d\d)?$/.exec(name ?? '') ?? [];
  if (!sign) return -new Date(now).getTimezoneOffset();
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/** Devices report zones that Intl rejects. One with the device's offset then takes its place. */
export function usableZone(reported: string | null, now: number): string {
  if (reported && intlAccepts(reported)) return reported;
  const offset = offsetOf(reported, now);
  const hours = Math.min(Math.max(Math.round(offset / 60), -12), 14);
  return (
    ODD_ZONES[offset]?.find((zone) => timeIn(zone, now) === timeIn('UTC', now + offset * MINUTE)) ??
    // These names have their sign the other way round.
    `Etc/GMT${hours > 0 ? '-' : '+'}${Math.abs(hours)}`
  );
}
