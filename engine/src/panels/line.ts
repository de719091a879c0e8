import type { Axis } from './axis';

/** `across = intercept + slope * along`. */
export interface Line {
  axis: Axis;
  intercept: number;
  slope: number;
}

export function getAcross(line: Line, along: number): number {
  return line.intercept + line.slope * along;
}

export function shiftLine(line: Line, distance: number): Line {
  return { axis: line.axis, intercept: line.intercept + distance, slope: line.slope };
}

/** An incremental least-squares fit. It needs two points with different `along` values. */
export class LineFit {
  count = 0;
  private alongSum = 0;
  private acrossSum = 0;
  private squareSum = 0;
  private productSum = 0;

  addPoint(along: number, across: number): void {
    this.count += 1;
    this.alongSum += along;
    this.acrossSum += across;
    this.squareSum += along * along;
    this.productSum += along * across;
  }

  getLine(axis: Axis): Line {
    const slope =
      (this.count * this.productSum - this.alongSum * this.acrossSum) /
      (this.count * this.squareSum - this.alongSum ** 2);
    return { axis, intercept: (this.acrossSum - slope * this.alongSum) / this.count, slope };
  }
}
