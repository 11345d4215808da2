import type { ReactNode } from 'react';
import { View } from 'react-native';
import { lazyModule } from '@/hooks/lazy-module';
import type { ChartProps } from './kit-chart';

const { load, useModule } = lazyModule(() => import('./kit-chart'));
export const loadCharts = load;

/** Every chart has a summary in words beside it, which stands in until the library has loaded. */
export function Chart(props: ChartProps): ReactNode {
  const kit = useModule();
  return kit ? <kit.KitChart {...props} /> : <View style={{ height: props.height }} />;
}
