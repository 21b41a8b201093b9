/** Rounds half up in decimal: `roundTo(1.005, 2)` is 1.01 despite binary error. */
export function roundTo(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  return Math.round(Number((value * factor).toPrecision(15))) / factor;
}
