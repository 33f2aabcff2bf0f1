import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useVisit } from '@/hooks/use-visit';
import { type Outlook } from '@/lib/outlook';

import { WaitFacts } from './wait-facts';

export function DepartmentCard(outlook: Outlook) {
  const { params } = useVisit();
  const { id, name } = outlook.department;
  const greyed = outlook.stale || outlook.closure !== null;
  return (
    <Pressable
      onPress={() => router.navigate({ pathname: '/departments/[id]', params: { ...params, id } })}
      className={`gap-1.5 rounded-xl border border-border p-4 ${greyed ? 'bg-border' : 'bg-card'}`}
    >
      <View className="flex-row items-center gap-1">
        <Text weight="strong" tone={greyed ? 'muted' : 'ink'} className="min-w-0 flex-1">
          {name}
        </Text>
        <Icon as={ChevronRight} tone="muted" size={22} />
      </View>
      <WaitFacts {...outlook} />
    </Pressable>
  );
}
