import type {Language} from '@kilau/domain';

import type {LocalNotifications} from '../../adapters/notifications/LocalNotifications';
import {i18n} from '../../i18n';
import type {PlannedAlert} from './planAlerts';

/** Passes to the system only the alerts that changed, since each call is native. */
export class AlertScheduler {
  private readonly signaturesById = new Map<string, string>();

  constructor(private readonly notifications: LocalNotifications) {}

  async update(alerts: PlannedAlert[], language: Language, now: number) {
    for (const alert of alerts) {
      const {id, count, fireAt} = alert;
      const signature = count === 0 ? '' : `${count} ${fireAt} ${language}`;
      // An alert whose time has passed has fired, and must not sound again.
      const hasFired = count > 0 && fireAt <= now;
      if (!hasFired && signature !== this.signaturesById.get(id)) {
        await (count === 0
          ? this.notifications.cancel(id)
          : this.schedule(alert, language));
      }
      this.signaturesById.set(id, signature);
    }
  }

  private schedule(
    {id, kind, count, fireAt}: PlannedAlert,
    language: Language,
  ) {
    const t = i18n.getFixedT(language);
    return this.notifications.schedule({
      id,
      fireAt,
      title: t(`alerts.${kind}.title`, {count}),
      body: t(`alerts.${kind}.body`),
      channelName: t('alerts.channelName'),
      data: {kind},
    });
  }
}
