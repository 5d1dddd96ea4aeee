/** What a rate limit counts as one place. An IPv6 customer holds a whole /64 of addresses. */
export function networkOf(ip: string): string {
  if (ip.includes('.')) return ip;
  const [head = [], tail = []] = ip.split('::').map((half) => half.split(':').filter(Boolean));
  const zeros = Array.from({ length: 8 - head.length - tail.length }, () => '0');
  return [...head, ...zeros, ...tail].slice(0, 4).join(':');
}
