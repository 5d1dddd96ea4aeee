export default function work({ input }) {
  const hoard = [];
  if (input === 'unpack') hoard.push(Buffer.alloc(300 * 2 ** 20, 1));
  while (input === 'spin' || input === 'unpack');
  while (input === 'hoard') hoard.push(new Array(100_000).fill(0.5));
  return { result: input };
}
