import { describe, expect, it } from 'vitest';

import { anAircraft, aRequirement, aTag } from '../sample/builders';
import { ORDERS, serveTwoDevices } from './twoDevices';

const twoDevices = serveTwoDevices();

const hawk = anAircraft();
const currency = {
  kind: 'currency',
  name: 'Hoist currency',
  category: 'tag',
  tag: 'Hoist',
  aircraft: ['UH-60M'],
  windowDays: 90,
};
const item = { kind: 'readiness_item', name: 'Swim test' };

describe.each(ORDERS)('a unit’s requirements, with %s reconnecting first', (first) => {
  async function inAUnit() {
    const devices = await twoDevices({ aircraft: [hawk] }, first);
    const { stack, pilot } = devices;
    const manager = await stack.createPilot();
    const unit = await manager.api.units.create({ name: 'A Co' });
    await manager.api.units.invite(unit.id, pilot.email, 'aviator');
    await pilot.api.units.accept(unit.id, 'aviator');

    async function call({ token }, method, path, body) {
      const response = await fetch(`${stack.url}/units/${unit.id}/requirement-sets${path}`, {
        method,
        headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
        body: JSON.stringify(body),
      });
      expect(response.ok).toBe(true);
      return response;
    }
    const set = { name: 'Standards', requirements: [currency, item] };
    const { id } = await (await call(manager, 'POST', '', set)).json();
    const chosen = { userIds: [pilot.id] };
    await call(manager, 'POST', `/${id}/assign`, chosen);
    const asManager = (...request) => call(manager, ...request).then(() => stack.runJobs());
    return {
      ...devices,
      accept: () => call(pilot, 'POST', `/${id}/accept`, {}).then(devices.reconnect),
      revise: (requirements) => asManager('PATCH', `/${id}`, { requirements }),
      withdraw: () => asManager('POST', `/${id}/withdraw`, chosen),
    };
  }
  const edit = ({ id }, fields) => [{ kind: 'requirement', fields: { id, ...fields } }];

  it('share a tag with, but take nothing from, a like one that the pilot added offline', async () => {
    const { a, accept } = await inAUnit();
    const hoist = aTag();
    const own = aRequirement({ ...currency, aircraftIds: [hawk.id], tagId: hoist.id });
    await a.save([{ kind: 'tag', fields: hoist }, ...edit(own, { ...own, windowDays: 365 })]);

    const { tags, requirements, conflicts } = await accept();
    expect([tags.length, conflicts]).toEqual([1, []]);
    const tagged = requirements.filter(({ tagId }) => tagId === tags[0].id);
    expect(tagged.map((each) => [each.windowDays, Boolean(each.issuedBy)]).sort()).toEqual([
      [365, false],
      [90, true],
    ]);
  });

  it('keep the pilot’s offline date beside a manager’s change, and hold back a locked field', async () => {
    const { a, b, accept, revise, reconnect } = await inAUnit();
    const [issuedCurrency, issuedItem] = (await accept()).requirements;
    await a.save(edit(issuedItem, { dueDate: '2027-01-31' }));
    await b.save(edit(issuedCurrency, { windowDays: 365 }));
    await revise([
      { ...currency, id: issuedCurrency.issuedBy.requirementId },
      { ...item, id: issuedItem.issuedBy.requirementId, warnDays: 7 },
    ]);
    expect(await reconnect()).toMatchObject({
      requirements: [{ windowDays: 90 }, { dueDate: '2027-01-31', warnDays: 7 }],
      refusals: [expect.stringContaining('only its managers can change it')],
      conflicts: [],
    });
  });

  it('stay withdrawn when an offline edit of one arrives', async () => {
    const { a, accept, withdraw, reconnect } = await inAUnit();
    await a.save(edit((await accept()).requirements[1], { dueDate: '2027-01-31' }));
    await withdraw();
    expect(await reconnect()).toMatchObject({ requirements: [], refusals: [], conflicts: [] });
  });
});
