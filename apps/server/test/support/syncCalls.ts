import { createApi } from '@rotorbook/client';

export const apiAt = ({ url }, { token }) => createApi({ baseUrl: url, getToken: () => token });

/** An edit made just now. */
export function edit(kind, record, fields = {}) {
  const updatedAt = new Date().toISOString();
  return { changeId: crypto.randomUUID(), kind, record: { ...record, updatedAt, ...fields } };
}

export function push(api, changes, request = {}) {
  return api.sync.push({ sentAt: new Date().toISOString(), changes, ...request });
}

export const outcomesOf = ({ results }) => results.map(({ outcome }) => outcome);

/** A device that only pulls, and keeps the last copy of each record. */
export function follower(query = {}) {
  const device = {
    cursor: null,
    records: new Map(),
    async pullPage(api) {
      const page = await api.sync.pull({ ...query, since: device.cursor });
      for (const change of page.changes) device.records.set(change.record.id, change);
      device.cursor = page.cursor;
      return page;
    },
    async catchUp(api) {
      while ((await device.pullPage(api)).hasMore);
      return device;
    },
    live: (kind) =>
      [...device.records.values()]
        .filter((each) => each.kind === kind && !each.record.deleted)
        .map(({ record }) => record),
  };
  return device;
}

export const pullAll = (api) => follower().catchUp(api);
