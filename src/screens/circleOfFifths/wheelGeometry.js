// Angles are in degrees, clockwise from 12 o'clock. Radii are fractions of the wheel's radius.
import { getTouchAngleDeg } from '../../lib/angles';
import { SECTOR_COUNT } from '../../lib/theory/circleOfFifths';

export const SECTOR_ANGLE_DEG = 360 / SECTOR_COUNT;

/** The outer edge of each ring, followed by the edge of the hub. */
const RING_EDGES = [1, 0.75, 0.53, 0.27];
// The labels of the narrow innermost ring are nearer its outer edge, where its cells are wider.
const LABEL_RADII = [0.875, 0.64, 0.425];

function getPoint(radius, angleDeg, size) {
  const angleRad = (angleDeg * Math.PI) / 180;
  return {
    x: (size / 2) * (1 + radius * Math.sin(angleRad)),
    y: (size / 2) * (1 - radius * Math.cos(angleRad)),
  };
}

/** Returns the center of a cell's label on an unrotated wheel that is `size` points wide. */
export function getLabelCenter({ sectorIndex, ringIndex }, size) {
  return getPoint(LABEL_RADII[ringIndex], sectorIndex * SECTOR_ANGLE_DEG, size);
}

/** Returns the SVG outline of a cell on an unrotated wheel. */
export function createCellPath({ sectorIndex, ringIndex }, size) {
  const [outer, inner] = RING_EDGES.slice(ringIndex);
  const formatCorner = (radius, sectorOffset) => {
    const { x, y } = getPoint(radius, (sectorIndex + sectorOffset) * SECTOR_ANGLE_DEG, size);
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  };
  const formatArc = (radius, sweepFlag) => `A${(radius * size) / 2} ${(radius * size) / 2} 0 0 ${sweepFlag}`;
  return [
    `M${formatCorner(outer, -0.5)} ${formatArc(outer, 1)} ${formatCorner(outer, 0.5)}`,
    `L${formatCorner(inner, 0.5)} ${formatArc(inner, 0)} ${formatCorner(inner, -0.5)}Z`,
  ].join('');
}

/** Returns the cell under a touch, or null outside the rings. `sectorIndex` is not wrapped to 0-11. */
export function findTouchedCell(point, size, rotationDeg) {
  const radius = Math.hypot(point.x - size / 2, point.y - size / 2) / (size / 2);
  const ringIndex = RING_EDGES.findIndex((edge) => radius > edge) - 1;
  if (ringIndex < 0) return null;
  return {
    sectorIndex: Math.round((getTouchAngleDeg(point, size) - rotationDeg) / SECTOR_ANGLE_DEG),
    ringIndex,
  };
}
