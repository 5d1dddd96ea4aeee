/** Two names with one key are one tag. */
export function tagKey(name: string): string {
  return name.trim().normalize().toLowerCase();
}

export function findTagNamed<Named extends { name: string }>(
  tags: readonly Named[],
  name: string,
): Named | undefined {
  const key = tagKey(name);
  return tags.find((each) => tagKey(each.name) === key);
}
