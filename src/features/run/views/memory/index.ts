import { dualNBackModule } from './dualNBack';
import { pairedAssociatesModule } from './pairedAssociates';
import { rhythmModule } from './rhythm';
import { reverseSpatialSpanModule, spatialSpanModule } from './spatialSpan';
import { timePerceptionModule } from './timePerception';

export const MEMORY_MODULES = {
  'dual-n-back': dualNBackModule,
  'spatial-span': spatialSpanModule,
  'reverse-spatial-span': reverseSpatialSpanModule,
  'paired-associates': pairedAssociatesModule,
  rhythm: rhythmModule,
  'time-perception': timePerceptionModule,
};
