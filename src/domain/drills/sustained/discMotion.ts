import { createRange } from '../../arrays';
import { drawFloat, shuffleItems, type RandomGenerator } from '../../random';

/** All lengths are in field widths, from the top left corner of the field. */
export const FIELD_HEIGHT = 1.3;
/** The minimum distance between two centres: 44 points in a field of 288. */
export const DISC_DIAMETER = 0.155;

/** The minimum distance between a centre and an edge of the field. */
const EDGE_MARGIN = 0.09;
const START_COLUMN_COUNT = 4;
const START_ROW_COUNT = 5;
/** Rounding must not turn a pair that has just bounced into an approaching one. */
const APPROACH_EPSILON = 1e-15;

export interface Point {
  x: number;
  y: number;
}

/** Keyframes as parallel arrays. The disc moves linearly between consecutive keyframes. */
export interface DiscPath {
  timesMs: number[];
  xs: number[];
  ys: number[];
}

interface Body extends Point {
  /** In field widths per millisecond. */
  velocityX: number;
  velocityY: number;
  path: DiscPath;
}

interface Collision {
  delayMs: number;
  body: Body;
  obstacle: Body | 'verticalEdge' | 'horizontalEdge';
}

/** Places each disc at a random point inside a grid cell of its own, so that none overlap. */
export function drawStartPoints(generator: RandomGenerator, discCount: number): Point[] {
  const drawCoordinate = (cellIndex: number, cellSize: number) =>
    cellIndex * cellSize + drawFloat(generator, EDGE_MARGIN, cellSize - EDGE_MARGIN);
  return shuffleItems(generator, createRange(START_COLUMN_COUNT * START_ROW_COUNT))
    .slice(0, discCount)
    .map((index) => ({
      x: drawCoordinate(index % START_COLUMN_COUNT, 1 / START_COLUMN_COUNT),
      y: drawCoordinate(Math.floor(index / START_COLUMN_COUNT), FIELD_HEIGHT / START_ROW_COUNT),
    }));
}

function computeEdgeDelayMs(coordinate: number, velocity: number, fieldLength: number): number {
  if (velocity === 0) return Infinity;
  return ((velocity > 0 ? fieldLength - EDGE_MARGIN : EDGE_MARGIN) - coordinate) / velocity;
}

/** Solves for the time at which the centres are `DISC_DIAMETER` apart; Infinity if never. */
function computeContactDelayMs(first: Body, second: Body): number {
  const x = second.x - first.x;
  const y = second.y - first.y;
  const velocityX = second.velocityX - first.velocityX;
  const velocityY = second.velocityY - first.velocityY;
  const approach = -(x * velocityX + y * velocityY);
  if (approach < APPROACH_EPSILON) return Infinity;
  const squaredSpeed = velocityX * velocityX + velocityY * velocityY;
  const clearance = x * x + y * y - DISC_DIAMETER * DISC_DIAMETER;
  const discriminant = approach * approach - squaredSpeed * clearance;
  return discriminant < 0 ? Infinity : (approach - Math.sqrt(discriminant)) / squaredSpeed;
}

/** Returns the earliest collision within `limitMs`, or null. */
function findNextCollision(bodies: readonly Body[], limitMs: number): Collision | null {
  let next: Collision | null = null;
  function keepEarliest(delayMs: number, body: Body, obstacle: Collision['obstacle']) {
    if (delayMs >= (next?.delayMs ?? limitMs)) return;
    next = { delayMs: Math.max(0, delayMs), body, obstacle };
  }
  for (const body of bodies) {
    keepEarliest(computeEdgeDelayMs(body.x, body.velocityX, 1), body, 'verticalEdge');
    keepEarliest(computeEdgeDelayMs(body.y, body.velocityY, FIELD_HEIGHT), body, 'horizontalEdge');
    for (const other of bodies) {
      if (other === body) break;
      keepEarliest(computeContactDelayMs(body, other), body, other);
    }
  }
  return next;
}

/** Mirrors the velocity of `body` if it points towards `obstacle`. Its speed is unchanged. */
function reflectVelocity(body: Body, obstacle: Point): void {
  const x = obstacle.x - body.x;
  const y = obstacle.y - body.y;
  const projection = Math.max(0, body.velocityX * x + body.velocityY * y) / (x * x + y * y);
  body.velocityX -= 2 * projection * x;
  body.velocityY -= 2 * projection * y;
}

function appendKeyframe({ path, x, y }: Body, timeMs: number): void {
  path.timesMs.push(timeMs);
  path.xs.push(x);
  path.ys.push(y);
}

function moveBodies(bodies: readonly Body[], durationMs: number): void {
  for (const body of bodies) {
    body.x += body.velocityX * durationMs;
    body.y += body.velocityY * durationMs;
  }
}

function resolveCollision({ body, obstacle }: Collision, timeMs: number): void {
  appendKeyframe(body, timeMs);
  if (obstacle === 'verticalEdge') {
    body.velocityX *= -1;
  } else if (obstacle === 'horizontalEdge') {
    body.velocityY *= -1;
  } else {
    appendKeyframe(obstacle, timeMs);
    reflectVelocity(body, obstacle);
    reflectVelocity(obstacle, body);
  }
}

/**
 * Moves each disc from its start point in a random direction at `widthsPerSec`, bouncing off the
 * edges and the other discs. The simulation jumps from one exact collision time to the next, so
 * discs never overlap between keyframes and the cost depends only on the collision count.
 */
export function createDiscPaths(
  generator: RandomGenerator,
  startPoints: readonly Point[],
  widthsPerSec: number,
  durationMs: number,
): DiscPath[] {
  const bodies = startPoints.map(({ x, y }): Body => {
    const angle = drawFloat(generator, 0, 2 * Math.PI);
    return {
      x,
      y,
      velocityX: (Math.cos(angle) * widthsPerSec) / 1000,
      velocityY: (Math.sin(angle) * widthsPerSec) / 1000,
      path: { timesMs: [0], xs: [x], ys: [y] },
    };
  });

  let timeMs = 0;
  let collision = findNextCollision(bodies, durationMs);
  while (collision) {
    moveBodies(bodies, collision.delayMs);
    timeMs += collision.delayMs;
    resolveCollision(collision, timeMs);
    collision = findNextCollision(bodies, durationMs - timeMs);
  }
  moveBodies(bodies, durationMs - timeMs);
  bodies.forEach((body) => appendKeyframe(body, durationMs));
  return bodies.map((body) => body.path);
}
