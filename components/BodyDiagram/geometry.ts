import type { SiteCode } from "../../types/records";

// Mirror view: the user's left side is at low x. All values are in view box units.
export const VIEW_BOX = { width: 200, height: 320 };
export const HEAD = { cx: 100, cy: 32, rx: 21, ry: 26 };
export const NAVEL = { cx: 100, cy: 172, r: 1.8 };
export const FADE_START_Y = 268;
export const SIDE_LABEL = { top: 272, width: 60 };
export const MARKER_DIAMETER = { site: 19, checked: 26, halo: 42 };

export const BODY_PATH =
  "M111 52C111 60 112 66 118 69C126 73 138 74 146 79C156 85 159 97 161 112C163 128 166 142 169 156C173 172 177 192 179 208C182 216 184 226 181 233C178 239 170 238 168 230C166 224 165 217 164 211C160 196 153 180 149 163C146 150 142 136 139 122C137 134 134 146 134 158C134 174 141 188 142 208C143 234 139 262 135 286C134 296 134 306 134 320L108 320C107 306 107 296 106 286C104 266 103 246 102 230C102 227 101 226 100 226C99 226 98 227 98 230C97 246 96 266 94 286C93 296 93 306 92 320L66 320C66 306 66 296 65 286C61 262 57 234 58 208C59 188 66 174 66 158C66 146 63 134 61 122C58 136 54 150 51 163C47 180 40 196 36 211C35 217 34 224 32 230C30 238 22 239 19 233C16 226 18 216 21 208C23 192 27 172 31 156C34 142 37 128 39 112C41 97 44 85 54 79C62 74 74 73 82 69C88 66 89 60 89 52Z";

export const SITE_POSITIONS: Record<SiteCode, { x: number; y: number }> = {
  ABD_L: { x: 83, y: 176 },
  ABD_R: { x: 117, y: 176 },
  THIGH_L: { x: 80, y: 252 },
  THIGH_R: { x: 120, y: 252 },
  ARM_L: { x: 48, y: 122 },
  ARM_R: { x: 152, y: 122 },
};

/** Returns the box of a circle of `diameter` centred on the site, in points. */
export const getSiteBox = (
  code: SiteCode,
  diameter: number,
  scale: number,
) => ({
  left: (SITE_POSITIONS[code].x - diameter / 2) * scale,
  top: (SITE_POSITIONS[code].y - diameter / 2) * scale,
  width: diameter * scale,
  height: diameter * scale,
});
