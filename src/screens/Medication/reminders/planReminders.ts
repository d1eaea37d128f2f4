import type { TFunction } from 'i18next';

import type { ElderReminders, ScreenTarget } from '../../../api/generated';
import type { LocalNotification } from '../../../services';

/** iOS keeps only the soonest 64 pending notifications of an app. */
const MAX_REMINDER_COUNT = 60;

interface PlanOptions {
  /** The server's time. */
  now: Date;
  /** The server's time minus the device's. */
  clockOffsetMs: number;
  /** An elder's own reminders need no name. */
  isOwnAccount: boolean;
  t: TFunction;
  formatTime: (time: string) => string;
}

/**
 * Returns the notifications for the soonest dose times, one for each time. The last asks the user
 * to open the app, which schedules the next ones.
 */
export function planReminders(
  elders: ElderReminders[],
  { now, clockOffsetMs, isOwnAccount, t, formatTime }: PlanOptions,
): LocalNotification[] {
  const times = [...new Set(elders.flatMap(elder => elder.times))]
    .filter(time => new Date(time) > now)
    .sort()
    .slice(0, MAX_REMINDER_COUNT);

  return times.map((time, index) => {
    const dueElders = elders.filter(elder => elder.times.includes(time));
    const body = t(`medication.reminders.${isOwnAccount ? 'ownBody' : 'familyBody'}`, {
      names: dueElders.map(elder => elder.elderName).join(', '),
      time: formatTime(time),
    });
    const isLast = index === times.length - 1;
    return {
      id: `dose-${time}`,
      at: new Date(Date.parse(time) - clockOffsetMs),
      title: t(`medication.reminders.${isLast ? 'lastTitle' : 'notificationTitle'}`),
      body: isLast ? t('medication.reminders.lastBody', { body }) : body,
      data: {
        // An elder's home has the current list and its one confirm button.
        screen: isOwnAccount ? 'home' : 'medication',
        elderId: dueElders[0]?.elderId,
      } satisfies ScreenTarget,
    };
  });
}
