import { i18n } from '../../../i18n';
import { createDateFormatter } from '../../../utils/dateFormatter';
import { HOUR_MS } from '../../../utils/thaiTime';
import { planReminders } from './planReminders';

const NOW = new Date('2027-11-11T01:30:00+11:00');
const t = i18n.getFixedT('en');
const { formatTime } = createDateFormatter({
  t,
  language: 'en',
  today: '2027-11-10',
  isDeviceInThaiTime: false,
});
const OPTIONS = { now: NOW, clockOffsetMs: 0, isOwnAccount: false, t, formatTime };
const THAI_MORNING = new Date('2027-11-11T08:00:00+07:00').toISOString();

function createElder(elderName: string, times: string[]) {
  return { elderId: `id-${elderName}`, elderName, isEnabled: true, times };
}

function listHourlyTimes(count: number, firstHour = 1) {
  return Array.from({ length: count }, (_, index) =>
    new Date(NOW.getTime() + (firstHour + index) * HOUR_MS).toISOString(),
  );
}

describe('planReminders', () => {
  it('fires an 08:00 dose at 12:00 in Sydney, labelled as Thai time', () => {
    const [reminder] = planReminders([createElder('Malee', [THAI_MORNING])], OPTIONS);

    expect(reminder?.at).toEqual(new Date('2027-11-11T12:00:00+11:00'));
    expect(reminder?.body).toContain('08:00 Thai time');
  });

  it('groups equal times of 90 reminders and schedules the soonest 60', () => {
    const elders = [
      createElder('Somchai', listHourlyTimes(45, 26)),
      createElder('Malee', listHourlyTimes(45)),
    ];

    const reminders = planReminders(elders, OPTIONS);

    expect(reminders.map(({ at }) => at.toISOString())).toEqual(listHourlyTimes(60));
    expect(reminders[30]?.body).toContain('Somchai, Malee');
  });

  it('asks the user to open the app in the last reminder only', () => {
    const reminders = planReminders([createElder('Malee', listHourlyTimes(3))], OPTIONS);

    expect(reminders.map(({ body }) => body.includes('open the app'))).toEqual([
      false,
      false,
      true,
    ]);
  });

  it('omits the times of a stored list that have passed', () => {
    const reminders = planReminders([createElder('Malee', listHourlyTimes(5, -2))], OPTIONS);

    expect(reminders).toHaveLength(2);
  });

  it('fires on time on a device whose clock is an hour slow', () => {
    const options = { ...OPTIONS, clockOffsetMs: HOUR_MS };

    const [reminder] = planReminders([createElder('Malee', [THAI_MORNING])], options);

    expect(reminder?.at).toEqual(new Date('2027-11-11T07:00:00+07:00'));
  });

  it.each([
    [false, 'medication'],
    [true, 'home'],
  ])('with isOwnAccount %s opens the %s screen', (isOwnAccount, screen) => {
    const elders = [createElder('Malee', [THAI_MORNING])];

    const [reminder] = planReminders(elders, { ...OPTIONS, isOwnAccount });

    expect(reminder?.data).toEqual({ screen, elderId: 'id-Malee' });
  });
});
