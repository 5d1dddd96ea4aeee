const open = new Set<string>();

/** Which stored drafts have their form open. Such a draft is not offered to another form. */
export const openDrafts = {
  /** Returns the way to let it go. */
  hold(id: string): () => Promise<unknown> {
    open.add(id);
    return async () => open.delete(id);
  },
  list: async (): Promise<string[]> => [...open],
};
