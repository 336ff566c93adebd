import type { ToolSettings } from '@/api/host-settings';

import { type Extent, fitAspect } from './geometry';

const MASK_ASPECTS = { '2.39': 2.39, '1.85': 1.85, '16:9': 16 / 9, '1:1': 1, '9:16': 9 / 16 };
/** Action safe and title safe. */
const SAFE_AREA_SCALES = [0.93, 0.9];
const CENTER_MARK_RADIUS = 9;

/** SVG paths for the guides that are on. The lines belong to the part of `frame` that the mask leaves. */
export function buildGuidePaths(frame: Extent, tools: ToolSettings): { mask: string; lines: string } {
  const area = tools.aspectMask === 'off' ? frame : fitAspect(frame, MASK_ASPECTS[tools.aspectMask]);
  const [centerX, centerY] = [frame.width / 2, frame.height / 2];
  const drawRectangle = ({ width, height }: Extent, scale = 1): string =>
    `M${centerX - (width * scale) / 2} ${centerY - (height * scale) / 2}h${width * scale}v${height * scale}h${-width * scale}z`;
  const drawCross = (offset: Extent, { width, height }: Extent): string =>
    `M${centerX + offset.width} ${centerY - height / 2}v${height}M${centerX - width / 2} ${centerY + offset.height}h${width}`;

  const lines: string[] = [];
  if (tools.thirds) {
    lines.push(
      ...[-6, 6].map((divisor) =>
        drawCross({ width: area.width / divisor, height: area.height / divisor }, area),
      ),
    );
  }
  if (tools.centerMark) {
    lines.push(
      drawCross({ width: 0, height: 0 }, { width: CENTER_MARK_RADIUS * 2, height: CENTER_MARK_RADIUS * 2 }),
    );
  }
  if (tools.safeAreas) lines.push(...SAFE_AREA_SCALES.map((scale) => drawRectangle(area, scale)));
  return { mask: area === frame ? '' : drawRectangle(frame) + drawRectangle(area), lines: lines.join('') };
}
