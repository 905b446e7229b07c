const BAR_WIDTH_FRACTION = 0.7;
const MIN_BAR_HEIGHT = 2;

interface Plot {
  /** One amount per equally wide column. A null amount is a gap. */
  amounts: readonly (number | null)[];
  minAmount: number;
  maxAmount: number;
  width: number;
  height: number;
}

function getColumnCenter({ amounts, width }: Plot, index: number): number {
  return ((index + 0.5) * width) / amounts.length;
}

export function getPlotY({ minAmount, maxAmount, height }: Plot, amount: number): number {
  return (height * (maxAmount - amount)) / (maxAmount - minAmount);
}

/** One path for all points, which costs the same to mount for a week as for ten years. */
function joinSegments(
  plot: Plot,
  buildSegment: (x: number, y: number, index: number) => string,
): string {
  return plot.amounts
    .map((amount, index) =>
      amount === null
        ? ''
        : buildSegment(getColumnCenter(plot, index), getPlotY(plot, amount), index),
    )
    .join('');
}

export function buildBarsPath(plot: Plot): string {
  const barWidth = (BAR_WIDTH_FRACTION * plot.width) / plot.amounts.length;
  return joinSegments(plot, (x, y) => {
    const top = Math.min(y, plot.height - MIN_BAR_HEIGHT);
    return `M${x - barWidth / 2} ${plot.height}V${top}h${barWidth}V${plot.height}Z`;
  });
}

export function buildLinePath(plot: Plot): string {
  return joinSegments(plot, (x, y, index) => {
    const isConnected = typeof plot.amounts[index - 1] === 'number';
    return `${isConnected ? 'L' : 'M'}${x} ${y}`;
  });
}

/** Very short segments, which a round line cap draws as dots. */
export function buildDotsPath(plot: Plot): string {
  return joinSegments(plot, (x, y) => `M${x} ${y}h0.01`);
}
