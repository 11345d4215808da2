import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ChartProps } from './kit-chart';

type ChartModule = typeof import('./kit-chart');
let loaded: ChartModule | undefined;

/** Call it once the first screen is up, so that charts still draw if the connection then goes. */
export function loadCharts(): Promise<ChartModule | undefined> {
  return import('./kit-chart').then(
    (module) => (loaded = module),
    // Every chart has a summary in words beside it, which stands in until the next try.
    () => undefined,
  );
}

export function Chart(props: ChartProps): ReactNode {
  const [module, setModule] = useState(loaded);
  useEffect(() => void loadCharts().then(setModule), []);
  return module ? <module.KitChart {...props} /> : <View style={{ height: props.height }} />;
}
