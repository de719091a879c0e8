import type { Size } from '@endleaf/contracts/geometry';
import type { Box } from './box';

/** Addresses pixels as (along, across), so that one routine serves rows and columns. */
export interface Axis {
  isHorizontal: boolean;
  alongCount: number;
  acrossCount: number;
  alongStride: number;
  acrossStride: number;
}

export function listAxes({ width, height }: Size): Axis[] {
  return [
    {
      isHorizontal: true,
      alongCount: width,
      acrossCount: height,
      alongStride: 1,
      acrossStride: width,
    },
    {
      isHorizontal: false,
      alongCount: height,
      acrossCount: width,
      alongStride: width,
      acrossStride: 1,
    },
  ];
}

export function getBoxRanges(
  axis: Axis,
  { left, top, right, bottom }: Box,
): Record<'alongStart' | 'alongEnd' | 'acrossStart' | 'acrossEnd', number> {
  return axis.isHorizontal
    ? { alongStart: left, alongEnd: right, acrossStart: top, acrossEnd: bottom }
    : { alongStart: top, alongEnd: bottom, acrossStart: left, acrossEnd: right };
}

export function getPixelIndex(axis: Axis, along: number, across: number): number {
  return along * axis.alongStride + across * axis.acrossStride;
}
