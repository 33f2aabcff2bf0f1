import { stageOf } from '@/lib/announcement-stage';
import { t } from '@/lib/i18n';
import { type Announcement } from '@/models/announcement';
import { type Message } from '@/services/notifications';

const NOTIFIED_STAGES = ['received', 'arrived', 'expired', 'undelivered'] as const;

/** Returns null if the change needs no notification. The text holds no personal or medical data. */
export function getStatusNotification(previous: Announcement, next: Announcement): Message | null {
  const stage = NOTIFIED_STAGES.find((candidate) => candidate === stageOf(next));
  if (!stage || stage === stageOf(previous) || previous.state === 'cancelled') return null;
  return { title: t(`notifications.${stage}.title`), body: t(`notifications.${stage}.body`) };
}
