import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Siren from 'lucide-react-native/icons/siren';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Fact } from '@/components/ui/fact';
import { Text } from '@/components/ui/text';
import { t } from '@/lib/i18n';
import { type Level } from '@/models/assessment';
import { type Advice } from '@/triage/types';

interface AdviceCardProps {
  level: Level;
  advice: Advice;
}

export function AdviceCard({ level, advice }: AdviceCardProps) {
  const parts = [
    { icon: CircleCheck, tone: 'success', title: t('result.do'), text: advice.doText },
    { icon: Ban, tone: 'ink', title: t('result.avoid'), text: advice.avoidText },
    {
      icon: Siren,
      tone: level <= 2 ? 'danger' : 'caution',
      title: t(`result.returnIf.${level}`),
      text: advice.returnIfText,
    },
  ] as const;
  return (
    <Card>
      {parts.map(({ icon, tone, title, text }) => (
        <View key={title} className="gap-1.5">
          <Fact role="heading" aria-level={2} icon={icon} tone={tone} size="body" weight="strong">
            {title}
          </Fact>
          <Text>{text}</Text>
        </View>
      ))}
    </Card>
  );
}
