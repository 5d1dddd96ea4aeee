export { Stack as GateNavigator } from 'expo-router';
