/** Never shown: the gate guards this route, so the first one that is open takes its place. */
export default function Unreachable(): null {
  return null;
}
