/** SVG path data for a regular hexagon with a vertex at the top. */
export function buildHexagonPath(centerX: number, centerY: number, radius: number): string {
  const dx = (radius * Math.sqrt(3)) / 2;
  const dy = radius / 2;
  return `M${centerX} ${centerY - radius}l${dx} ${dy}v${radius}l${-dx} ${dy}l${-dx} ${-dy}v${-radius}Z`;
}
