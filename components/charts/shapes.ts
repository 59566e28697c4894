// Marks as SVG path data. One path for a whole series draws much faster than an element a mark.

/** A bar from `bottom` up to `top`, rounded at the top unless another stands on it. */
export function barPath(
  centre: number,
  width: number,
  top: number,
  bottom: number,
  radius = 3,
): string {
  const r = Math.min(radius, width / 2, bottom - top);
  const left = centre - width / 2;
  return `M${left},${bottom}V${top + r}q0,${-r} ${r},${-r}h${width - 2 * r}q${r},0 ${r},${r}V${bottom}Z`;
}

export const circlePath = (x: number, y: number, r: number): string =>
  `M${x - r},${y}a${r},${r} 0 1 0 ${2 * r},0a${r},${r} 0 1 0 ${-2 * r},0Z`;

export const barWidthIn = (slotWidth: number): number => Math.min(28, slotWidth * 0.68);

export function starPath(x: number, y: number, r: number): string {
  const corners = Array.from({ length: 10 }, (_, corner) => {
    const reach = corner % 2 === 0 ? r : 0.5 * r;
    const angle = (corner * Math.PI) / 5;
    return `${x + reach * Math.sin(angle)},${y - reach * Math.cos(angle)}`;
  });
  return `M${corners.join('L')}Z`;
}
