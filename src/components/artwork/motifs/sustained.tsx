import { Box, Dot, Shape, Stroke } from './shapes';

export const SUSTAINED_MOTIFS = {
  'reading-your-scores': (
    <>
      <Stroke d="M12 16v64h74" paint="faint" />
      <Stroke d="M22 64L82 30" paint="accent" width={4} />
      <Dot x={25} y={52} r={3.6} />
      <Dot x={36} y={68} r={3.6} />
      <Dot x={45} y={39} r={3.6} />
      <Dot x={57} y={56} r={3.6} />
      <Dot x={66} y={26} r={3.6} />
      <Dot x={78} y={44} r={3.6} />
    </>
  ),
  'vigilance-decrement': (
    <>
      <Shape d="M48 48V12a36 36 0 0 1 31.2 18Z" paint="faint" />
      <Stroke d="M48 12a36 36 0 1 0 .1 0M48 48l31.2-18" />
      <Stroke d="M48 25a23 23 0 1 0 .1 0M48 37a11 11 0 1 0 .1 0" paint="faint" width={2} />
      <Dot x={48} y={48} r={3.5} />
      <Dot x={31} y={63} r={5.5} paint="accent" />
    </>
  ),
  'visual-search-and-tracking': (
    <>
      <Dot x={16} y={18} r={5} paint="faint" />
      <Dot x={78} y={18} r={5} paint="faint" />
      <Dot x={82} y={48} r={5} paint="faint" />
      <Dot x={12} y={52} r={5} paint="faint" />
      <Dot x={22} y={78} r={5} paint="faint" />
      <Dot x={50} y={81} r={5} paint="faint" />
      <Stroke d="M46 21a21 21 0 1 0 .1 0" width={4} />
      <Stroke d="M62 58l17 18" width={6} />
      <Dot x={46} y={42} r={9} paint="accent" />
    </>
  ),
  'sleep-and-time-of-day': (
    <>
      <Dot x={30} y={32} r={11} paint="accent" />
      <Stroke
        d="M30 10v4M30 50v4M8 32h4M48 32h4M14.5 16.5l2.8 2.8M45.5 16.5l-2.8 2.8M14.5 47.5l2.8-2.8"
        paint="accent"
      />
      <Stroke d="M20 80L80 18" paint="faint" isDotted />
      <Shape d="M67 46a19 19 0 1 0 19 23a16 16 0 0 1-19-23Z" />
      <Dot x={81} y={52} r={2} />
    </>
  ),
  'adhd-patterns': (
    <>
      <Shape d="M6 72c20 0 20-48 35-48s15 48 35 48Z" paint="faint" />
      <Stroke d="M6 72c20 0 20-48 35-48s15 48 35 48" />
      <Stroke d="M18 72c22 0 22-40 37-40s16 40 35 40" paint="accent" />
      <Box x={6} y={78} width={84} height={3} paint="faint" />
    </>
  ),
};
