import { addDaysToDay, formatDay } from '@woolgather/domain/kals/calendar';
import { secondsInDay } from 'date-fns/constants';
import { nextSunday } from 'date-fns/nextSunday';
import { describe, expect, test } from 'vitest';
import { EventBus } from '../../server/src/core/event-bus.ts';
import {
  KalEndedEvent,
  KalStartedEvent,
  KalStepReleasedEvent,
} from '../../server/src/kals/kals.events.ts';
import {
  createKal,
  getDay,
  listKalIds,
  type TestKal,
} from '../support/kal-fixtures.ts';
import { startTestServer } from '../support/test-server.ts';
import { connectSocket } from '../support/test-socket.ts';

const server = await startTestServer();

function setClock(kal: TestKal, timestamp: string) {
  const seconds = (Date.parse(timestamp) - server.clock.now().getTime()) / 1000;
  return server.advanceClock(Math.ceil(seconds), kal.host, kal.member);
}

/** No sweep runs, and the list's filter must agree with the record. */
async function expectStatus(
  kal: TestKal,
  timestamp: string,
  expectedStatus: string,
) {
  await setClock(kal, timestamp);
  expect((await kal.getDetail(kal.member)).status).toBe(expectedStatus);
  expect(
    await listKalIds(kal.member, `scope=mine&status=${expectedStatus}`),
  ).toEqual([kal.id]);
}

/** New York changes its clocks on the second Sunday of March and the first of November. */
function getSundayAfter(monthIndex: number, date: number) {
  return formatDay(
    nextSunday(
      new Date(server.clock.now().getFullYear() + 1, monthIndex, date),
    ),
  );
}

describe('status follows the clock', () => {
  test.each([
    [
      'ahead of UTC',
      'Pacific/Kiritimati',
      () => getDay(server, 3),
      '+14:00',
      '+14:00',
    ],
    [
      'behind UTC',
      'Pacific/Pago_Pago',
      () => getDay(server, 3),
      '-11:00',
      '-11:00',
    ],
    [
      'off the hour',
      'Asia/Kathmandu',
      () => getDay(server, 3),
      '+05:45',
      '+05:45',
    ],
    [
      'when daylight saving starts',
      'America/New_York',
      () => getSundayAfter(2, 7),
      '-05:00',
      '-04:00',
    ],
    [
      'when daylight saving ends',
      'America/New_York',
      () => getSundayAfter(9, 31),
      '-04:00',
      '-05:00',
    ],
  ])(
    'a one-day KAL lasts from midnight to midnight %s',
    async (_title, timeZone, getKalDay, startOffset, endOffset) => {
      const day = getKalDay();
      const kal = await createKal(server, {
        timeZone,
        startDate: day,
        endDate: day,
      });
      await expectStatus(
        kal,
        `${addDaysToDay(day, -1)}T23:58${startOffset}`,
        'upcoming',
      );
      await expectStatus(kal, `${day}T00:00${startOffset}`, 'active');
      await expectStatus(kal, `${day}T23:58${endOffset}`, 'active');
      await expectStatus(
        kal,
        `${addDaysToDay(day, 1)}T00:00${endOffset}`,
        'closed',
      );
    },
  );

  test('a clue opens at midnight in the KAL’s time zone', async () => {
    const kal = await createKal(server, {
      mystery: true,
      timeZone: 'Asia/Tokyo',
    });
    const { date, notes } = await kal.addStep(3);
    await setClock(kal, `${addDaysToDay(date, -1)}T23:58+09:00`);
    expect((await kal.getDetail(kal.member)).steps[0].notes).toBeNull();
    await setClock(kal, `${date}T00:00+09:00`);
    expect((await kal.getDetail(kal.member)).steps[0].notes).toBe(notes);
  });

  test('an extended KAL stays active past its first end date', async () => {
    const kal = await createKal(server, { endDate: getDay(server, 1) });
    await kal.host.patch(kal.path, { endDate: getDay(server, 9) });
    await expectStatus(kal, `${getDay(server, 4)}T00:00Z`, 'active');
  });
});

describe('the sweep', () => {
  const events: { kalId: string }[] = [];
  for (const eventClass of [
    KalStartedEvent,
    KalStepReleasedEvent,
    KalEndedEvent,
  ]) {
    server.app.get(EventBus).subscribe(eventClass, event => events.push(event));
  }

  const listEventClasses = (kal: TestKal) =>
    events
      .filter(event => event.kalId === kal.id)
      .map(event => event.constructor);

  async function sweepAfterDays(dayCount: number) {
    await server.advanceClock(dayCount * secondsInDay);
    await Promise.all([server.runSweeps(), server.runSweeps()]);
  }

  test('announces the start, each clue and the end exactly once', async () => {
    const kal = await createKal(server, {
      startDate: getDay(server, 2),
      endDate: getDay(server, 7),
    });
    await kal.addStep(5);
    for (const dayCount of [3, 3, 3, 3]) {
      await sweepAfterDays(dayCount);
    }
    expect(listEventClasses(kal)).toEqual([
      KalStartedEvent,
      KalStepReleasedEvent,
      KalEndedEvent,
    ]);
  });

  test('announces nothing more once the host has closed the KAL', async () => {
    const kal = await createKal(server, {
      startDate: getDay(server, 2),
      endDate: getDay(server, 7),
    });
    await kal.addStep(3);
    await kal.host.post(`${kal.path}/close`);
    await sweepAfterDays(4);
    await sweepAfterDays(5);
    expect(listEventClasses(kal)).toEqual([KalEndedEvent]);
  });

  test('waits for the new day of a postponed clue', async () => {
    const kal = await createKal(server);
    const step = await kal.addStep(2);
    await kal.host.patch(`${kal.path}/steps/${step.id}`, {
      date: getDay(server, 6),
    });
    await sweepAfterDays(3);
    expect(listEventClasses(kal)).toEqual([]);
  });

  test('tells open sockets that the end date has passed', async () => {
    const kal = await createKal(server, { endDate: getDay(server, 1) });
    await server.advanceClock(3 * secondsInDay, kal.member);
    const socket = await connectSocket(kal.member);
    await server.runSweeps();
    await socket.waitForEvent('kal:closed');
    expect(await socket.listEvents('kal:closed')).toEqual([{ kalId: kal.id }]);
  });
});
