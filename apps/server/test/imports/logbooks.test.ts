import { tenthsOf } from '@rotorbook/domain';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';

import { flightsOf, previewOf, sample } from './support';

const logbook = (name) => sample(`logbooks/${name}`);
const marked = ({ rows }, status) => rows.filter((row) => row.status === status);

test.each(JSON.parse(logbook('expected.json')).cases)(
  '$file previews as expected',
  async ({ file, asks, errors = 0, duplicates = 0, ...expected }) => {
    let preview = await previewOf(logbook(file));
    if (asks) {
      expect(marked(preview, 'new')).toEqual([]);
      const { headings, roles, duty } = preview.sources[0].columns;
      preview = await previewOf(logbook(file), null, { columns: [{ headings, roles, duty }] });
    }
    expect(marked(preview, 'new').map((row) => row.flight)).toMatchObject(
      expected.new.map((flight) => ({ ...flight, tenths: tenthsOf(flight.tenths) })),
    );
    expect(marked(preview, 'duplicate')).toHaveLength(duplicates);
    if (errors !== null) expect(marked(preview, 'error')).toHaveLength(errors);
  },
);

const reversedColumns = (text) => Papa.unparse(Papa.parse(text).data.map((row) => row.reverse()));

test.each([
  ['myflightbook.csv', 'its columns reversed', reversedColumns],
  ['mccpilotlog-minutes.csv', 'a point in its minutes', (text) => text.replaceAll('"18"', '18.0')],
  ['pasted-twice.csv', 'a full stop after one duty', (text) => text.replace(',PC,', ',PC.,')],
])('%s reads the same with %s', async (name, _, change) => {
  expect(await flightsOf(change(String(logbook(name))))).toEqual(await flightsOf(logbook(name)));
});

/** A sample's real header, with these rows under it in place of its own. */
function under(name, ...rows) {
  const { data, meta } = Papa.parse(String(logbook(name)).trimEnd());
  const at = data.findLastIndex((cells) => /date$/i.test(cells[0]));
  const lines = rows.map((row) => data[at].map((heading) => row[heading.trim()] ?? ''));
  return Papa.unparse([...data.slice(0, at + 1), ...lines], { delimiter: meta.delimiter });
}

const withCessna = (file) =>
  file.replace(
    'DEVICE1',
    'N1234X,C172,1999,Cessna,172S Skyhawk,,Piston,aircraft,airplane_single_engine_land\r\nDEVICE1',
  );

const CONTACT = 'Dana Wu;Instructor;dana@example.com;555-0100';

/** One lesson, as each logbook writes it. */
const LESSONS = [
  [
    'ForeFlight',
    withCessna(
      under('foreflight.csv', {
        Date: '2026-03-14',
        AircraftID: 'N1234X',
        From: 'KAAA',
        To: 'KCCC',
        Route: 'KBBB',
        TotalTime: '2.0',
        PIC: '0.5',
        Night: '1.0',
        CrossCountry: '2.0',
        ActualInstrument: '0.3',
        SimulatedInstrument: '0.7',
        Holds: '1',
        Approach1: '2;RNAV (GPS);25;KAAA;;',
        Approach2: '1;ILS;07;KCCC;;',
        DualReceived: '2.0',
        Person1: CONTACT,
        PilotComments: '"Gusty"',
        DayLandingsFullStop: '1',
        NightLandingsFullStop: '2',
        AllLandings: '5',
      }),
    ),
  ],
  [
    'MyFlightbook',
    under('myflightbook.csv', {
      Date: '2026-03-14',
      Model: 'C172, Cessna Skyhawk',
      'Tail Number': 'N1234X',
      'Aircraft ID': '77',
      Approaches: '3',
      Hold: 'Yes',
      Landings: '5',
      'FS Night Landings': '2',
      'X-Country': '2,0',
      Night: '1,0',
      IMC: '0,3',
      'Simulated Instrument': '0,7',
      'Dual Received': '2,0',
      PIC: '0,5',
      'PIC (HH:MM)': '0:30',
      'Total Flight Time': '2,0',
      Route: 'KAAA KBBB KCCC',
      Comments: 'Gusty',
      'Flying Time': '1,8',
      'CFI Email': CONTACT,
    }),
  ],
  [
    'LogTen',
    under('logten-full.txt', {
      flight_flightDate: '2026-03-14',
      flight_from: 'KAAA',
      flight_to: 'KCCC',
      flight_route: 'KAAA KBBB KCCC',
      flight_selectedCrewInstructor: CONTACT,
      flight_totalTime: '2:00',
      flight_pic: '0.5',
      flight_night: '1:00',
      flight_crossCountry: '2:00',
      flight_actualInstrument: '0:18',
      flight_simulatedInstrument: '0:42',
      flight_dualReceived: '2:00',
      flight_dayLandings: '3',
      flight_nightLandings: '2',
      flight_selectedApproach1: '2;RNAV;25;KAAA',
      flight_selectedApproach10: '1;ILS;07;KCCC',
      flight_holds: '1',
      flight_totalDutyTime: '8:00',
      flight_weather: 'OVC008',
      flight_remarks: 'Gusty',
      aircraft_aircraftID: 'N1234X',
      aircraftType_type: 'C172',
      aircraftType_model: 'Skyhawk',
    }),
  ],
  [
    'LogTen',
    `Date,Aircraft ID,Aircraft Type,From,Route,To,Out,In,Total Time,Night,PIC,Dual Rcvd,Solo,XC,Sim Inst,Actual Inst,Simulator,Day Ldg,Night Ldg,Approach 1,Holds,Remarks
     3/13/26,,,,,,,,,,,,,,,,,,,,,
     3/14/26,N1234X,C172,KAAA,KBBB,KCCC,08:00,10:00,2.0,1.0,0.5,2.0,,2.0,0.7,0.3,,3,2,3;ILS;07;KCCC,1,Gusty`,
  ],
  [
    'Logbook Pro',
    under('logbook-pro.csv', {
      DATE: '3/14/2026',
      'AIRCRAFT MAKE & MODEL': 'C172',
      'AIRCRAFT IDENT': 'N1234X',
      'ROUTE OF FLIGHT': 'KAAA KBBB KCCC',
      LEGS: '2',
      DURATION: '2',
      'LANDINGS DAY': '3',
      'LANDINGS NIGHT': '2',
      NIGHT: '1',
      INSTRUMENT: '0.3',
      'APPROACHES & TYPE': '3 ILS',
      'CROSS COUNTRY': '2',
      'PILOT IN COMMAND': '0.5',
      'SIMULATED INSTRUMENT': '0.7',
      DUAL: '2',
      REMARKS: 'Gusty',
    }),
  ],
  ...['mccPILOTLOG', 'CrewLounge'].map((format) => [
    format,
    under('mccpilotlog-minutes.csv', {
      mcc_DATE: '14/03/2026',
      AF_DEP: 'KAAA KBBB',
      AF_ARR: 'KCCC',
      AC_MODEL: 'C172',
      AC_REG: 'N1234X',
      PILOT1_EMAIL: CONTACT,
      PILOT2_NAME: 'SELF',
      TIME_TOTAL: '120',
      TIME_PIC: '30',
      TIME_DUAL: '120',
      TIME_NIGHT: '60',
      TIME_IFR: '120',
      TIME_ACTUAL: '18',
      TIME_HOOD: '42',
      TIME_XC: '120',
      LDG_DAY: '3',
      LDG_NIGHT: '2',
      APP_1: 'ILS',
      APP_2: 'RNAV',
      APP_3: 'RNAV',
      REMARKS: 'Gusty',
    }).replace('mcc_DATE', format === 'CrewLounge' ? 'PILOTLOG_DATE' : '$&'),
  ]),
  [
    'Garmin Pilot',
    `Date,Aircraft ID,Aircraft Type,Departure,Destination,Route,Day Landings,Night Landings,Approaches,Holding Patterns,Total Duration,Night Duration,PIC Duration,SIC Duration,Solo Duration,Cross Country Duration,Actual Instrument Duration,Simulated Instrument Duration,Simulator Duration,Dual Received Duration,Dual Given Duration,Remarks
     2026-03-14,N1234X,C172,KAAA,KCCC,KBBB,3,2,3,1,2.0,1.0,0.5,0,0,2.0,0.3,0.7,0,2.0,0,Gusty`,
  ],
  [
    'Spreadsheet',
    `Date,Type,Registration,From,Via,To,Instructor,Total,Night,PIC,Co-pilot,Dual,X/C,IMC,Hood,Landings,Night Ldg,Approaches,Remarks
     14 Mar 26,C172,N-1234X,KAAA,KBBB,KCCC,Wu,2,1,.5,,2,2,.3,.7,5,2,3,Gusty`,
  ],
];

test.each(LESSONS)(
  '%s brings route, counts and role times, and no contact details',
  async (format, file) => {
    const preview = await previewOf(file);
    expect(preview.sources[0]).toMatchObject({ format });
    expect(preview.rows.map((row) => row.flight ?? row.reason)).toMatchObject([
      {
        date: '2026-03-14',
        aircraft: 'C172',
        tailNumber: 'N1234X',
        dutyPosition: 'PI',
        route: 'KAAA KBBB KCCC',
        tenths: { day: 10, night: 10, weather: 3, hood: 7 },
        counts: { dayLandings: 3, nightLandings: 2, approaches: 3 },
        faaTenths: { pic: 5, sic: 0, instructor: 0, dual: 20, crossCountry: 20 },
        notes: 'Gusty',
      },
    ]);
    expect(JSON.stringify(preview)).not.toMatch(/dana@|555-0100/);
  },
);

describe('ForeFlight', () => {
  test('lists the ground lesson and the aircraft among the rows passed over', async () => {
    const { passedOver } = await previewOf(logbook('foreflight.csv'));
    expect(Object.fromEntries(passedOver.map(({ reason, place }) => [reason, place]))).toEqual({
      aircraft_list: 'Lines 1, 3–6',
      title: 'Line 8',
      header: 'Line 9',
      no_hours: 'Line 12',
    });
  });

  test('takes NVG time from the pilot’s own column too, and day time from the total', async () => {
    const file = `Aircraft Table
      AircraftID,TypeCode,Model
      A1,H60,UH-60M
      Flights Table
      Date,AircraftID,TotalTime,PIC,Night,NVG,[Hours]NVG,[Hours]Day
      2025-05-05,A1,1.5,1.5,1.5,1.5,,
      2018-05-06,A1,1.2,1.2,1.0,0.0,1.0,`;
    expect(await flightsOf(file)).toMatchObject([
      { tenths: { day: 0, night: 15, nvg: 15 } },
      { tenths: { day: 2, night: 10, nvg: 10 } },
    ]);
  });

  test('reads the older layout, with semicolons and hundreds of aircraft', async () => {
    const fleet = Array.from(
      { length: 300 },
      (_, nth) => `N${nth}Z;aircraft;XR${nth};rotorcraft_helicopter;Piston`,
    );
    const file = [
      'Aircraft Table',
      'AircraftID;EquipmentType;TypeCode;Class;EngineType',
      ...fleet,
      'Flights Table',
      'Date;AircraftID;TotalTime;DualGiven;PIC',
      '2018-05-01;N299Z;1,2;1,2;1,2',
    ];
    expect((await previewOf(file.join('\n'))).rows).toMatchObject([
      {
        flight: {
          aircraft: 'XR299',
          dutyPosition: 'IP',
          aircraftFacts: { civil: true, class: 'helicopter', engine: 'piston' },
        },
      },
    ]);
  });
});

test('a simulator row keeps what was simulated as slices', async () => {
  const { rows } = await previewOf(logbook('myflightbook.csv'));
  expect(rows[2].flight.slices).toEqual([
    { symbol: 'D', tenths: 10 },
    { symbol: 'H', tenths: 10 },
  ]);
});

test('mccPILOTLOG’s simulator periods are sim time, and its earlier totals are offered', async () => {
  const row = { mcc_DATE: '14/03/2026', AC_MODEL: 'UH-60M', TIME_TOTAL: '600' };
  const { rows, balance } = await previewOf(
    under(
      'mccpilotlog-minutes.csv',
      { ...row, IS_PREVEXP: 'True', TIME_PIC: '240' },
      { ...row, AC_ISSIM: 'True' },
    ),
  );
  expect(rows[0].broughtForward).toMatchObject({
    asOf: '2026-03-13',
    duties: [
      { dutyPosition: 'PI', tenths: 60 },
      { dutyPosition: 'PC', tenths: 40 },
    ],
  });
  expect(rows[1].flight.tenths).toEqual(tenthsOf({ sim: 100 }));
  expect(balance).toMatchObject({ file: 200, new: 100, catchUp: 100 });
});

test('mccPILOTLOG’s dates are day first, also where none of them shows it', async () => {
  const row = { mcc_DATE: '04/03/2026', AC_MODEL: 'UH-60M', TIME_TOTAL: '60' };
  expect(await flightsOf(under('mccpilotlog-minutes.csv', row))).toMatchObject([
    { date: '2026-03-04' },
  ]);
});

test('PostFlight’s seats make one sortie, and a bare total is day time with a warning', async () => {
  const row = {
    date: '2026-02-03',
    aircraft_type: 'AH-64E',
    pilot_role: 'MP',
    mission_type: 'MTF',
    total_flight_hours: '2',
  };
  const slices = ['F', 'B'].map((seat) => ({ mode: 'NS', duration: 1, seat_position: seat }));
  const { rows } = await previewOf(
    under(
      'postflight.csv',
      {
        ...row,
        hour_breakdown: JSON.stringify(slices),
        origin: 'KAAA',
        destinations: '["KBBB","KAAA"]',
      },
      row,
    ),
  );
  expect(rows).toMatchObject([
    {
      flight: {
        crewSeat: 'front',
        route: 'KAAA KBBB KAAA',
        slices: [{ symbol: 'NS', tenths: 10 }],
      },
    },
    { flight: { crewSeat: 'back', sortieId: rows[0].flight.sortieId } },
    {
      flight: { mission: 'Maintenance test', tenths: { day: 20 } },
      warnings: [expect.stringContaining('counted as day')],
    },
  ]);
});
