import { Box, Dot, Shape, Stroke } from './shapes';

export const INHIBITION_MOTIFS = {
  'prefrontal-control': (
    <>
      <Shape
        d="M30 86V68c-8-6-13-15-13-26c0-19 14-31 31-31s28 11 28 27l7 15-7 3v9c0 5-4 8-9 8h-8v13Z"
        paint="faint"
      />
      <Stroke d="M30 86V68c-8-6-13-15-13-26c0-19 14-31 31-31s28 11 28 27l7 15-7 3v9c0 5-4 8-9 8h-8v13" />
      <Stroke d="M60 31L37 28M60 31L31 43M60 31L45 52" width={2} />
      <Dot x={37} y={28} r={3.4} />
      <Dot x={31} y={43} r={3.4} />
      <Dot x={45} y={52} r={3.4} />
      <Dot x={60} y={31} r={8} paint="accent" />
    </>
  ),
  'response-inhibition': (
    <>
      <Stroke d="M8 34h18M4 48h14M8 62h18" paint="faint" width={4} />
      <Dot x={35} y={48} r={13} paint="faint" />
      <Dot x={52} y={48} r={16} />
      <Box x={73} y={18} width={10} height={60} paint="accent" />
    </>
  ),
  interference: (
    <>
      <Stroke d="M78 20H20l8-8m-8 8l8 8M78 76H20l8-8m-8 8l8 8" paint="faint" width={4.5} />
      <Stroke d="M14 48h68L69 35m13 13L69 61" paint="accent" width={6.5} />
    </>
  ),
  'task-switching': (
    <>
      <Stroke d="M10 68h10c20 0 18-40 38-40h4" width={4} />
      <Stroke d="M10 28h10c20 0 18 40 38 40h4" paint="accent" width={4} />
      <Dot x={77} y={28} r={10} />
      <Box x={68} y={59} width={18} paint="accent" />
    </>
  ),
  'dopamine-networks': (
    <>
      <Stroke d="M41 30l16 9v18l-16 9-16-9V39ZM25 39l-11-6M25 57l-11 6M57 39l13-8 13 8" />
      <Stroke d="M41 38l9 5M50 53l-9 5M32 53V43" paint="faint" width={2.5} />
      <Dot x={12} y={32} r={5.5} />
      <Dot x={12} y={64} r={5.5} />
      <Dot x={83} y={39} r={7} paint="accent" />
      <Stroke d="M83 52v5M73 49l-3 4" paint="accent" width={2.5} />
    </>
  ),
};
