import type { ComponentType } from 'react';

import type { Variant } from '@/domain/drill';
import type { DrillTask } from '@/domain/run/task';

export interface DrillViewProps<State> {
  state: State;
  variant: Variant | undefined;
  /** The size in points that the view fills. */
  area: { width: number; height: number };
  getActiveMs: () => number;
}

/** A drill's task with the components that draw it. */
export interface DrillModule<State = unknown> {
  task: DrillTask<State>;
  View: ComponentType<DrillViewProps<State>>;
  /** The picture of the worked example: at most 256 × 130 points, on the run screen's colours. */
  Example: ComponentType;
}

/** Checks that the task and the view share one state type, then erases it for the registry. */
export function defineDrillModule<State>(drillModule: DrillModule<State>): DrillModule {
  return drillModule as DrillModule;
}
