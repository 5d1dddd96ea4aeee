/** The signed-in account. `timeZone` is that of the device that synced last. */
export type User = { id: string; email: string; timeZone: string };

export type Session = { id: string; user: User; lastUsedAt: Date };
