import { useSearchParams } from 'react-router';

/** Text kept in the address, so that a view can be reloaded, bookmarked and sent as it stands. */
export function useAddressText(name: string): [string, (value: string) => void] {
  const [params, setParams] = useSearchParams();
  const set = (value: string) => {
    // Read afresh, so that several changes in one event add up.
    const next = new URLSearchParams(location.search);
    if (value) next.set(name, value);
    else next.delete(name);
    setParams(next, { replace: true });
  };
  return [params.get(name) ?? '', set];
}

/** One of `choices` kept in the address. Anything else there reads as `fallback`. */
export function useAddressChoice<Choice extends string | number>(
  name: string,
  choices: readonly Choice[],
  fallback: Choice,
): [Choice, (value: string) => void] {
  const [text, setText] = useAddressText(name);
  return [choices.find((choice) => String(choice) === text) ?? fallback, setText];
}
