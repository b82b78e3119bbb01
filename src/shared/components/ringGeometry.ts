/** Returns the props of an SVG circle whose dash starts at 12 o'clock and runs clockwise. */
export function getArcProps(center: number, radius: number) {
  const circumference = 2 * Math.PI * radius;
  return {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    strokeLinecap: 'round' as const,
    strokeDasharray: [circumference, circumference],
    transform: `rotate(-90 ${center} ${center})`,
  };
}

export function getArcOffset(radius: number, fraction: number): number {
  'worklet';
  return 2 * Math.PI * radius * (1 - fraction);
}
