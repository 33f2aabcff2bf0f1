import { View } from 'react-native';

import { Heading } from '@/components/ui/heading';
import { type FirstAid } from '@/triage/types';

import { BulletList } from './bullet-list';

interface FirstAidCardsProps {
  firstAid: FirstAid[];
}

export function FirstAidCards({ firstAid }: FirstAidCardsProps) {
  return firstAid.map(({ id, title, steps }) => (
    <View key={id} className="gap-2 rounded-xl border-2 border-caution bg-card p-4">
      <Heading size="lead" tone="caution">
        {title}
      </Heading>
      <BulletList numbered items={steps} />
    </View>
  ));
}
