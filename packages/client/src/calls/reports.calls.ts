import type { Transport } from '../transport';

export function reportsCalls(_transport: Transport) {
  return {};
}
