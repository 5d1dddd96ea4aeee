import {
  modesFlown,
  periodOf,
  readTaskList,
  taskListRecords,
  withTaskCount,
  type Day,
  type Flight,
  type Logbook,
} from '@rotorbook/domain';

import { aRequirement, aTag } from './builders';
import { seededRandom } from './random';

/** A Black Hawk pilot's task list. Its numbers of times are made up. */
const SAMPLE_TASK_LIST = `Task,Title,D,N,NG,Inst,Sim
1028,Hover power check,2,,2
1034,Ground taxi,1,,1
1038,Hovering flight,1,1,1
1040,VMC takeoff,2,1,2
1044,Navigate by pilotage and dead reckoning,1,,1
1046,Electronically aided navigation,1,,1
1048,Fuel management procedures,1,,1,1
1052,VMC flight maneuvers,1,1,1
1054,Select a landing zone,1,,1
1058,VMC approach,2,1,2
1062,Slope operations,2,,2
1064,Roll-on landing,2,,1
1070,Respond to emergencies,2,,2,,2
1082,Autorotation,2,,,,2
1114,Rolling takeoff,1,,1
1155,Negotiate wire obstacles,1,,1
1170,Instrument takeoff,,,,2,1
1174,Holding procedures,,,,2
1176,Nonprecision approach,,,,2,1
1178,Precision approach,,,,2,1
1182,Unusual attitude recovery,,,,1,1
1184,Respond to inadvertent IMC,1,,1,,2
2010,Multi-aircraft operations,2,,2
2024,Terrain flight navigation,2,,2
2026,Terrain flight,2,,2
2036,Terrain flight deceleration,1,,1
2042,Actions on contact,2,,2,,1
2048,External load operations,2,,2
2052,Water bucket operations,1
2060,Rescue hoist operations,2,,2
2081,Operate night vision goggles,,,1
2092,Respond to NVG failure,,,1
2125,Pinnacle and ridgeline operations,2,,2
2127,Combat maneuvering flight,2,,1`;

const CHANCE_ON_A_FLIGHT = 0.06;

/** A career with a task list that began with this training year, and is partly flown. */
export function withTaskList(career: Logbook, today: Day, list = SAMPLE_TASK_LIST): Logbook {
  const random = seededRandom(7120);
  const { start } = periodOf(today, career.profile.birthMonth ?? 1, 'year');
  const { tags, requirements } = taskListRecords(
    readTaskList(list).tasks,
    { span: 'year', aircraftIds: [] },
    career,
    { today: start, newId: random.uuid },
  );

  const withTasksDone = (flight: Flight): Flight => {
    const flown = modesFlown(flight);
    return requirements.reduce((done, { tagId, modes }) => {
      const mode = modes.find((each) => flown.includes(each));
      if (!tagId || !mode || !random.chance(CHANCE_ON_A_FLIGHT)) return done;
      return { ...done, ...withTaskCount(done, { tagId, mode, count: 1 }) };
    }, flight);
  };
  return {
    ...career,
    tags: [...career.tags, ...tags.map(aTag)],
    requirements: [...career.requirements, ...requirements.map(aRequirement)],
    flights: career.flights.map((flight) => (flight.date < start ? flight : withTasksDone(flight))),
  };
}
