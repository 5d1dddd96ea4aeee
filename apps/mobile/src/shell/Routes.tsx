import { ExpoRoot } from 'expo-router';

const routes = require.context('../../app');

export function Routes() {
  return <ExpoRoot context={routes} />;
}
