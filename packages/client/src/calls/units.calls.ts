import type { Transport } from '../transport';

export function unitsCalls(_transport: Transport) {
  return {};
}
