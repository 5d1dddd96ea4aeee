import type { FlightFilter } from '@rotorbook/domain';
import { useRouter } from 'expo-router';

/** Opens the flights behind a figure, under `title`. */
export function useOpenFlights(): (title: string, filter: FlightFilter) => void {
  const router = useRouter();
  return (title, filter) =>
    router.push({ pathname: '/flights', params: { title, filter: JSON.stringify(filter) } });
}
