import { PNG } from 'pngjs';
import { colors } from '@/lib/theme/colors';

type Spot = readonly [x: number, y: number];

interface Stroke {
  from: Spot;
  to: Spot;
  radius: number;
  color: string;
}

const line = (color: string, radius: number, ...spots: Spot[]): Stroke[] =>
  spots.slice(1).map((to, index) => ({ from: spots[index], to, radius, color }));

const dot = (color: string, radius: number, spot: Spot) => line(color, radius, spot, spot);

const corner = (x: number, y: number) =>
  line(colors.accent, 0.07, [0.93 * x, 0.52 * y], [0.93 * x, 0.93 * y], [0.52 * x, 0.93 * y]);

/** A push-up in a viewfinder, in a square that reaches from -1 to 1. */
const MARK = [
  ...[-1, 1].flatMap((x) => [-1, 1].flatMap((y) => corner(x, y))),
  ...line(colors.lilac, 0.1, [-0.7, 0.38], [0.27, -0.12], [0.27, 0.38]),
  ...dot(colors.lilac, 0.18, [0.58, -0.3]),
];

const channels = (hex: string) => [...Buffer.from(hex.slice(1), 'hex')];

function distanceTo({ from, to }: Stroke, x: number, y: number) {
  const [alongX, alongY] = [to[0] - from[0], to[1] - from[1]];
  const projected = (x - from[0]) * alongX + (y - from[1]) * alongY;
  const share = Math.min(1, Math.max(0, projected / (alongX ** 2 + alongY ** 2 || 1)));
  return Math.sqrt((x - from[0] - share * alongX) ** 2 + (y - from[1] - share * alongY) ** 2);
}

function drawMark(side: number, markShare: number, ground?: string): Buffer {
  const png = new PNG({ width: side, height: side });
  if (ground) png.data.fill(Buffer.from([...channels(ground), 255]));
  const unit = (side * markShare) / 2;
  const toPixel = (position: number) => Math.round(side / 2 + position * unit);

  for (const stroke of MARK) {
    const { from, to, radius, color } = stroke;
    const [[left, right], [top, bottom]] = [0, 1].map((axis) => [
      toPixel(Math.min(from[axis], to[axis]) - radius) - 1,
      toPixel(Math.max(from[axis], to[axis]) + radius) + 1,
    ]);
    const paint = [...channels(color), 255];
    for (let row = top; row < bottom; row++) {
      for (let column = left; column < right; column++) {
        const [x, y] = [(column + 0.5 - side / 2) / unit, (row + 0.5 - side / 2) / unit];
        const cover = Math.min(1, (radius - distanceTo(stroke, x, y)) * unit + 0.5);
        if (cover <= 0) continue;
        const at = 4 * (row * side + column);
        // An edge over nothing keeps its full colour and fades by alpha alone.
        if (png.data[at + 3] === 0) png.data.set(paint.slice(0, 3), at);
        paint.forEach((value, i) => (png.data[at + i] += (value - png.data[at + i]) * cover));
      }
    }
  }
  return PNG.sync.write(png);
}

/** The pictures that app.json names, by file name. */
export const drawAppIcons = () => ({
  'icon.png': drawMark(1024, 0.68, colors.background),
  // Android crops this one, as it does the splash, to a circle two thirds of its width.
  'icon-mark.png': drawMark(1024, 0.44),
  'favicon.png': drawMark(96, 0.88, colors.background),
});

/** The web app's icon. A launcher may crop a maskable one to a circle four fifths of its width. */
export const drawWebIcon = (side: number, purpose: 'any' | 'maskable') =>
  drawMark(side, purpose === 'any' ? 0.68 : 0.54, colors.background);
