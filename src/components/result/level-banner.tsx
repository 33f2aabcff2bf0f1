import { View } from 'react-native';

import { BulletList } from '@/components/common/bullet-list';
import { LeadHeading } from '@/components/common/lead-heading';
import { LEVEL_LOOKS } from '@/components/common/level-looks';
import { Fact } from '@/components/ui/fact';
import { Text } from '@/components/ui/text';
import { t } from '@/lib/i18n';
import { type Assessment } from '@/models/assessment';

export function LevelBanner({ level, reasons }: Pick<Assessment, 'level' | 'reasons'>) {
  const { icon, ground, tone } = LEVEL_LOOKS[level];
  return (
    <View className={`gap-2 rounded-xl p-4 ${ground}`}>
      <Fact icon={icon} size="body" tone={tone}>
        {t('result.level', { level })}
      </Fact>
      <LeadHeading size="display" tone={tone}>
        {t(`result.heading.${level}`)}
      </LeadHeading>
      <Text size="caption" weight="strong" tone={tone} className="-mb-1">
        {t('result.why')}
      </Text>
      <BulletList items={reasons} tone={tone} />
    </View>
  );
}
