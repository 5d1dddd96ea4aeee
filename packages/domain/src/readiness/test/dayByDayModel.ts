// A second, plain statement of how status is computed. It shares no code with the first, and
// tries every day in turn where that one searches, so that the tests can hold each to the other.

const step = (day, days) => new Date(Date.parse(day) + days * 864e5).toISOString().slice(0, 10);
const monthIndex = (day) => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7));
const sum = (list, of) => list.reduce((total, each) => total + of(each), 0);

function hoursOf({ day, night, nvg, nvs, hood, weather, sim }, category) {
  return {
    day,
    night,
    nvg,
    nvs,
    hood,
    weather,
    sim,
    unaided_night: Math.max(0, night - nvg - nvs),
    night_vision: Math.min(night, nvg + nvs),
    instrument: Math.min(day + night, hood + weather),
  }[category];
}

const SYMBOLS_OF = {
  day: ['D'],
  night: ['N', 'NG', 'NS'],
  nvg: ['NG'],
  nvs: ['NS'],
  hood: ['H'],
  weather: ['W'],
  unaided_night: ['N'],
  night_vision: ['NG', 'NS'],
  instrument: ['H', 'W'],
};

function isCovered(asked, part, fleet) {
  const flown = fleet.find(({ id }) => id === part.aircraftId);
  const standsFor = fleet.find(({ id }) => id === flown.simulatesId);
  const fits = (aircraft) => {
    if (!aircraft || (asked.aircraftClass && aircraft.class !== asked.aircraftClass)) return false;
    if (asked.aircraftIds.length > 0) return asked.aircraftIds.includes(aircraft.id);
    return asked.countsCivil || aircraft.civil === false;
  };
  return (
    (fits(flown) || fits(standsFor)) &&
    (asked.seats.length === 0 || asked.seats.includes(part.crewSeat)) &&
    (asked.duties.length === 0 || asked.duties.includes(part.dutyPosition))
  );
}

const isHoursMinimum = (asked) => asked.kind === 'semiannual_min' && asked.measure === 'hours';
const creditCap = (asked) =>
  isHoursMinimum(asked) && asked.category !== 'sim' ? (asked.simCreditTenths ?? 0) : 0;

function timeOf(asked, { tenths }) {
  const { category } = asked;
  const inAircraft = tenths.day + tenths.night;
  if (category === 'aircraft') return inAircraft;
  if (category !== 'total' && category !== 'tag') return hoursOf(tenths, category);
  const withSimulator =
    asked.countsSimulator ||
    (category === 'total' ? isHoursMinimum(asked) : asked.modes.includes('SIM'));
  const isCapped = isHoursMinimum(asked) && asked.simCreditTenths !== null;
  return inAircraft + (withSimulator && !isCapped ? tenths.sim : 0);
}

function iterationsOf(asked, sortie, covered) {
  const eligible = covered.filter((part) => timeOf(asked, part) > 0 || creditCap(asked));
  const tagged = (part) => part.tagIds.includes(asked.tagId);
  const countsOf = (part) =>
    tagged(part) ? part.tagCounts.filter(({ tagId }) => tagId === asked.tagId) : [];
  const isAsked = (...modes) =>
    asked.modes.length === 0 || modes.some((mode) => asked.modes.includes(mode));

  if (sortie.some((part) => countsOf(part).length > 0)) {
    return sum(eligible, (part) =>
      sum(countsOf(part), ({ mode, count }) =>
        isAsked(mode, part.tenths.sim > 0 && 'SIM') ? count : 0,
      ),
    );
  }
  const modes = sortie.flatMap(({ tenths, slices }) =>
    tenths.sim > 0 ? 'SIM' : slices.map(({ symbol }) => symbol),
  );
  const onlyMode = modes.every((mode) => mode === modes[0]) && modes[0];
  return eligible.some(tagged) && isAsked(onlyMode) ? 1 : 0;
}

/** What a sortie adds: tenths of an hour or a whole count, and its simulator time for credit. */
function worthOf(asked, sortie, fleet) {
  const { date } = sortie[0];
  const covered = sortie.filter((part) => isCovered(asked, part, fleet));
  const iterations = asked.category === 'tag' ? iterationsOf(asked, sortie, covered) : 1;
  if (iterations === 0) return { date, amount: 0, simulated: 0 };

  const flown = covered.filter((part) => timeOf(asked, part) > 0);
  const amount = {
    hours: sum(flown, (part) => timeOf(asked, part)),
    flights: flown.length > 0 ? 1 : 0,
    landings: sum(flown, ({ counts }) => counts.dayLandings + counts.nightLandings),
    night_landings: sum(flown, ({ counts }) => counts.nightLandings),
    approaches: sum(flown, ({ counts }) => counts.approaches),
    holds: sum(flown, ({ counts }) => counts.holds),
    nvg_operations: sum(flown, ({ counts }) => counts.nvgOperations),
    iterations,
  }[asked.measure];
  const simulatorSlices = covered.flatMap(({ tenths, slices }) => (tenths.sim > 0 ? slices : []));
  const simulated = sum(simulatorSlices, ({ symbol, tenths }) =>
    (SYMBOLS_OF[asked.category]?.includes(symbol) ?? true) ? tenths : 0,
  );
  return { date, amount, simulated };
}

function colourOf(lastGoodDay, warnDays, today) {
  return step(today, warnDays) >= lastGoodDay ? 'amber' : 'green';
}

function judgeCurrency(asked, worths, today) {
  const needed = asked.measure === 'hours' ? asked.minTenths || 1 : asked.minCount;
  const lastsTo = (flownOn, day) =>
    asked.windowMonths
      ? monthIndex(day) - monthIndex(flownOn) <= asked.windowMonths
      : step(flownOn, asked.windowDays) >= day;
  const isCurrentOn = (day) => {
    const given = asked.startingPoint?.asOf;
    if (given && given <= today && lastsTo(given, day)) return true;
    const amounts = worths.filter(({ date }) => lastsTo(date, day)).map(({ amount }) => amount);
    const addsUp = asked.accumulate || asked.measure === 'flights';
    return (addsUp ? sum(amounts, Number) : Math.max(0, ...amounts)) >= needed;
  };

  if (!isCurrentOn(today)) return { status: 'red' };
  let expiresOn = today;
  while (isCurrentOn(step(expiresOn, 1))) expiresOn = step(expiresOn, 1);
  return { status: colourOf(expiresOn, asked.warnDays, today), expiresOn };
}

function periodAround(day, birthMonth, span) {
  const number = (each) =>
    Math.floor((monthIndex(each) - birthMonth - 1) / (span === 'year' ? 12 : 6));
  let [start, end] = [day, day];
  while (number(step(start, -1)) === number(day)) start = step(start, -1);
  while (number(step(end, 1)) === number(day)) end = step(end, 1);
  return { start, end };
}

/** A running total, kept as a pilot would on paper. */
function totalOf(period, asked, worths, today) {
  const perUnit = asked.measure === 'hours' ? 1 : 10;
  let total = 0;
  let creditLeft = creditCap(asked);
  for (let day = period.start; day <= period.end && day <= today; day = step(day, 1)) {
    for (const { amount, simulated } of worths.filter(({ date }) => date === day)) {
      const credit = Math.min(creditLeft, simulated);
      creditLeft -= credit;
      total += amount * perUnit + credit;
    }
    if (asked.startingPoint?.asOf === day) total = Math.max(total, asked.startingPoint.tenths);
  }
  return total;
}

function keptALog({ start, end }, asked, flights, fleet) {
  const anyCrew = { ...asked, seats: [], duties: [] };
  const flown = flights.filter((part) => part.date <= end && isCovered(anyCrew, part, fleet));
  if (flown.every(({ date }) => date >= start)) return false;
  return flown.some((part) => {
    const { counts } = part;
    const logged = {
      landings: counts.dayLandings + counts.nightLandings,
      night_landings: counts.nightLandings,
      approaches: counts.approaches,
      holds: counts.holds,
      nvg_operations: counts.nvgOperations,
      iterations: Number(part.tagIds.includes(asked.tagId)),
    }[asked.measure];
    return logged !== 0;
  });
}

export function judgeDayByDay(asked, flights, { today, birthMonth, aircraft }) {
  const sorties = new Map();
  flights.forEach((part, index) => {
    const key = part.sortieId ? [part.sortieId, part.date, part.aircraftId].join() : index;
    if (part.date <= today) sorties.set(key, [...(sorties.get(key) ?? []), part]);
  });
  const worths = [...sorties.values()]
    .map((sortie) => worthOf(asked, sortie, aircraft))
    .filter(({ amount, simulated }) => amount + simulated > 0);
  if (asked.kind === 'currency') return judgeCurrency(asked, worths, today);

  const required = asked.measure === 'hours' ? asked.minTenths : asked.minCount * 10;
  const open = periodAround(today, birthMonth, asked.span);
  const closed = periodAround(step(open.start, -1), birthMonth, asked.span);
  const [now, then] = [open, closed].map((period) => totalOf(period, asked, worths, today));
  const isJudged =
    asked.createdOn <= closed.end ||
    then >= required / 2 ||
    keptALog(closed, asked, flights, aircraft);

  let status = colourOf(open.end, asked.warnDays, today);
  if (isJudged && then < required) status = 'red';
  if (now >= required) status = 'green';
  return { status, period: { ...open, loggedTenths: now } };
}
