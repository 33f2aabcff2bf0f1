import { createProgress } from '@gluestack-ui/core/progress/creator';
import { View, type ViewProps } from 'react-native';

const Box = (props: ViewProps) => <View {...props} />;
const Bar = createProgress({ Root: Box, FilledTrack: Box });

interface ProgressProps {
  label: string;
  /** From 0 to 1. */
  share: number;
}

export function Progress({ label, share }: ProgressProps) {
  return (
    <Bar
      aria-label={label}
      // gluestack sets aria-orientation, which is not allowed on role="progressbar".
      aria-orientation={undefined}
      tabIndex={-1}
      value={Math.round(share * 100)}
      className="h-2 overflow-hidden rounded-full bg-border"
    >
      <Bar.FilledTrack className="h-2 rounded-full bg-primary" />
    </Bar>
  );
}
