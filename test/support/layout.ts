import { View } from 'react-native';

const CELL_PITCH = 100;
const CELL_SIZE = 60;
const cellIndexes = new Map<string, number>();

/** Jest has no layout engine, so each testID gets a rectangle of its own on a virtual screen. */
export function getRectangle(testID: string) {
  if (!cellIndexes.has(testID)) cellIndexes.set(testID, cellIndexes.size);
  const left = cellIndexes.get(testID)! * CELL_PITCH;
  return { left, right: left + CELL_SIZE, top: 0, bottom: CELL_SIZE };
}

export function installLayoutStandIn(): void {
  (View as any).prototype.getBoundingClientRect = function () {
    return getRectangle(this.props.testID);
  };
}
