// Draws the app's icons into assets/images. The mark is the countdown ring around a tick.
import path from "node:path";
import { test } from "@playwright/test";
import { DARK_PALETTE, LIGHT_PALETTE } from "../../theme/palettes";

type Image = {
  size: number;
  color: string;
  background?: string;
  /** The mark's share of the width. */ scale: number;
};

const IMAGES: Record<string, Image> = {
  icon: {
    size: 1024,
    scale: 0.68,
    color: LIGHT_PALETTE.onAccent,
    background: LIGHT_PALETTE.accent,
  },
  "icon-dark": {
    size: 1024,
    scale: 0.68,
    color: DARK_PALETTE.accent,
    background: DARK_PALETTE.background,
  },
  "icon-tinted": {
    size: 1024,
    scale: 0.68,
    color: "white",
    background: "black",
  },
  "adaptive-icon": { size: 1024, scale: 0.48, color: "white" },
  "notification-icon": { size: 96, scale: 0.92, color: "white" },
  splash: { size: 1024, scale: 0.66, color: LIGHT_PALETTE.accent },
  "splash-dark": { size: 1024, scale: 0.66, color: DARK_PALETTE.accent },
};

const RING_RADIUS = 44;
const SEGMENT_COUNT = 7;

const getRingPoint = (position: number): [number, number] => {
  const angle = (2 * Math.PI * position) / SEGMENT_COUNT;
  return [RING_RADIUS * Math.sin(angle), -RING_RADIUS * Math.cos(angle)];
};

/** Six days are arcs; the seventh, shot day, is a dot at the top. */
const drawMark = ({ size, scale, color, background }: Image): string => {
  const arcs = [1, 2, 3, 4, 5, 6].map(
    (day) =>
      `M${getRingPoint(day - 0.32)}A${RING_RADIUS} ${RING_RADIUS} 0 0 1 ${getRingPoint(day + 0.32)}`,
  );
  const extent = 100 / scale;
  return `<body style="margin:0;background:${background ?? "transparent"}">
    <svg width="${size}" height="${size}" viewBox="${-extent / 2} ${-extent / 2} ${extent} ${extent}" style="display:block">
      <g fill="none" stroke="${color}" stroke-width="9" stroke-linecap="round" stroke-linejoin="round">
        <path d="${arcs.join("")}" opacity="0.6"/>
        <path d="M-17 2l12 12 22-25" stroke-width="10"/>
      </g>
      <circle cy="${-RING_RADIUS + 1}" r="9.5" fill="${color}"/>
    </svg>`;
};

for (const [name, image] of Object.entries(IMAGES)) {
  test(`draws ${name}.png`, async ({ page }) => {
    await page.setViewportSize({ width: image.size, height: image.size });
    await page.setContent(drawMark(image));
    await page.screenshot({
      path: path.join(__dirname, `../../assets/images/${name}.png`),
      omitBackground: !image.background,
    });
  });
}
