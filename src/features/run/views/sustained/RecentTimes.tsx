import Svg, { Line, Rect } from 'react-native-svg';

import { RUN_COLORS } from '@/components/theme';
import { createRange } from '@/domain/arrays';
import { RECENT_RT_COUNT } from '@/domain/drills/sustained/vigilance';

const BAR_WIDTH = 6;
const BAR_PITCH = 16;
const WIDTH = RECENT_RT_COUNT * BAR_PITCH;
const HEIGHT = 44;
/** The height of a bar whose reaction time equals the deadline. */
const DEADLINE_HEIGHT = 30;

interface RecentTimesProps {
  rtsMs: readonly number[];
  deadlineMs: number;
}

/** One bar per recent reaction time. A bar that crosses the dashed line missed the deadline. */
export function RecentTimes({ rtsMs, deadlineMs }: RecentTimesProps) {
  const lineY = HEIGHT - DEADLINE_HEIGHT;
  return (
    <Svg aria-hidden width={WIDTH} height={HEIGHT}>
      <Line
        x2={WIDTH}
        y1={lineY}
        y2={lineY}
        stroke={RUN_COLORS.pressedSurface}
        strokeDasharray="4 4"
      />
      {createRange(RECENT_RT_COUNT).map((index) => {
        const rtMs = rtsMs[index] ?? 0;
        const height = Math.min(HEIGHT, Math.max(BAR_WIDTH, (rtMs / deadlineMs) * DEADLINE_HEIGHT));
        const color = rtMs > deadlineMs ? RUN_COLORS.incorrect : RUN_COLORS.sustained;
        return (
          <Rect
            key={index}
            x={(index + 0.5) * BAR_PITCH - BAR_WIDTH / 2}
            y={HEIGHT - height}
            width={BAR_WIDTH}
            height={height}
            rx={BAR_WIDTH / 2}
            fill={index < rtsMs.length ? color : RUN_COLORS.border}
          />
        );
      })}
    </Svg>
  );
}
