import { type RouteStep } from '@balise/contract/travel';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { formatDistance, formatDuration } from '@/lib/format';
import { t } from '@/lib/i18n';

interface RouteStepsProps {
  steps: RouteStep[];
}

export function RouteSteps({ steps }: RouteStepsProps) {
  return (
    <Card title={t('directions.steps')}>
      <View role="list" className="gap-3">
        {steps.map(({ instruction, meters, minutes, transit }, position) => (
          <View key={position} accessible role="listitem" className="flex-row items-start gap-3">
            <View
              aria-hidden
              className={`h-7 min-w-7 items-center justify-center px-1 ${transit ? 'rounded-lg bg-primary' : 'rounded-full bg-primary-soft'}`}
            >
              <Text size="footnote" weight="strong" tone={transit ? 'on-primary' : 'primary'}>
                {transit?.line ?? position + 1}
              </Text>
            </View>
            <View className="flex-1">
              <Text weight={transit ? 'strong' : 'regular'}>{instruction}</Text>
              {meters > 0 ? (
                <Text size="caption" tone="muted">
                  {transit ? formatDuration(minutes) : formatDistance(meters)}
                </Text>
              ) : null}
            </View>
          </View>
        ))}
      </View>
      <Text size="caption" tone="muted">
        {t('directions.credits')}
      </Text>
    </Card>
  );
}
