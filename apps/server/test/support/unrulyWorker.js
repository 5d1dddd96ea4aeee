export default function work({ input }) {
  const hoard = [];
  if (input === 'unpack') hoard.push(new Uint8Array(300 * 2 ** 20).fill(1));
  while (input === 'spin' || input === 'unpack');
  while (input === 'hoard') hoard.push(new Array(100_000).fill(0.5));
  return { result: input };
}
