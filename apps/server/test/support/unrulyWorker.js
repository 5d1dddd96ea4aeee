export default function work({ input }) {
  const hoard = [];
  while (input === 'spin');
  while (input === 'hoard') hoard.push(new Array(100_000).fill(0.5));
  return { result: input };
}
