import { Box, Dot, Shape, Stroke } from './shapes';

export const MEMORY_MOTIFS = {
  'working-memory': (
    <>
      <Shape d="M10 58h76c-2 16-18 25-38 25S12 74 10 58Z" paint="faint" />
      <Stroke d="M10 58h76c-2 16-18 25-38 25S12 74 10 58Z" />
      <Dot x={27} y={46} r={9} />
      <Dot x={47} y={46} r={9} />
      <Dot x={67} y={46} r={9} />
      <Dot x={37} y={28.5} r={9} paint="accent" />
      <Dot x={77} y={19} r={7} paint="faint" />
    </>
  ),
  'associative-memory': (
    <>
      <Box x={8} y={12} width={36} paint="faint" />
      <Box x={52} y={48} width={36} paint="faint" />
      <Stroke d="M26 19l11 11-11 11-11-11Z" />
      <Stroke d="M51 28c12 0 19 4 19 14M45 68c-12 0-19-4-19-14" isDotted />
      <Shape d="M70 54l12 12-12 12-12-12Z" paint="accent" />
    </>
  ),
  'timing-and-rhythm': (
    <>
      <Shape d="M39 14h16l18 68H21Z" paint="faint" />
      <Stroke d="M39 14h16l18 68H21ZM25 68h44" />
      <Stroke d="M47 66l29-42" paint="accent" width={3.5} />
      <Dot x={69} y={34} r={6} paint="accent" />
      <Stroke d="M47 26v26" isDotted width={2.5} />
    </>
  ),
  'synaptic-plasticity': (
    <>
      <Shape d="M6 42h10c8 0 8-18 17-18c8 0 8 48 0 48c-9 0-9-18-17-18H6Z" />
      <Shape d="M90 42H80c-8 0-6-22-18-22c6 16 6 40 0 56c12 0 10-22 18-22h10Z" paint="faint" />
      <Stroke d="M90 42H80c-8 0-6-22-18-22c6 16 6 40 0 56c12 0 10-22 18-22h10" width={2.5} />
      <Dot x={48} y={31} r={3.4} paint="accent" />
      <Dot x={56} y={42} r={3.4} paint="accent" />
      <Dot x={46} y={49} r={3.4} paint="accent" />
      <Dot x={54} y={58} r={3.4} paint="accent" />
      <Dot x={47} y={67} r={3.4} paint="accent" />
    </>
  ),
  'training-transfer': (
    <>
      <Box x={6} y={66} width={22} height={12} />
      <Box x={33} y={66} width={20} height={12} />
      <Box x={72} y={66} width={20} height={12} paint="faint" />
      <Stroke d="M17 58c2-16 14-19 20-12" />
      <Dot x={43} y={55} r={7.5} paint="accent" />
      <Stroke d="M47 41c6-28 32-28 35 17" isDotted />
    </>
  ),
};
