import type { Transport } from '../transport';

export function billingCalls(_transport: Transport) {
  return {};
}
