import type { Transport } from '../transport';

export function importsCalls(_transport: Transport) {
  return {};
}
