import { Card } from '@/components/ui/card';
import { t } from '@/lib/i18n';

import { BulletList } from './bullet-list';

const POINTS = ['where', 'what', 'who', 'stay'] as const;

export function DispatcherCard() {
  return (
    <Card title={t('dispatcher.title')}>
      <BulletList items={POINTS.map((point) => t(`dispatcher.${point}`))} />
    </Card>
  );
}
