import { View } from 'react-native';

import { useApp } from '@/hooks/use-app';
import { type MapProps } from '@/services/map';

interface MapFrameProps extends MapProps {
  label: string;
}

export function MapFrame({ label, ...map }: MapFrameProps) {
  const { Map } = useApp().services;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className={`overflow-hidden rounded-xl border border-border ${map.start ? 'h-56' : 'h-48'}`}
    >
      <Map {...map} />
    </View>
  );
}
