import { Box, Dot, Stroke } from './shapes';

export const RECOVERY_MOTIFS = {
  'slow-breathing': (
    <>
      <Stroke d="M8 44h58a11 11 0 1 0-11-11" width={4} />
      <Stroke d="M16 57h58a10 10 0 1 1-10 10" paint="accent" width={4} />
      <Stroke d="M14 31h20a7.5 7.5 0 1 0-7.5-7.5M24 70h22" paint="faint" width={4} />
    </>
  ),
  'sound-and-attention': (
    <>
      <Stroke d="M17 56v-9a31 31 0 0 1 62 0v9" width={4} />
      <Box x={11} y={50} width={15} height={28} />
      <Box x={70} y={50} width={15} height={28} />
      <Stroke d="M35 58v8M43.5 48v28M52 53v18M60.5 58v8" paint="accent" width={4} />
    </>
  ),
  'habits-and-streaks': (
    <>
      <Stroke d="M22 20h52a8 8 0 0 1 8 8v46a8 8 0 0 1-8 8H22a8 8 0 0 1-8-8V28a8 8 0 0 1 8-8ZM14 36h68M32 13v12M64 13v12" />
      <Dot x={30} y={50} r={5.5} />
      <Dot x={48} y={50} r={5.5} />
      <Dot x={66} y={50} r={5.5} paint="faint" />
      <Dot x={30} y={68} r={5.5} />
      <Dot x={48} y={68} r={5.5} />
      <Stroke d="M60 68l4.5 5 8-10" paint="accent" width={4} />
    </>
  ),
};
