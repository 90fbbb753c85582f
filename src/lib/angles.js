// Gestures call these functions on the UI thread, which needs the 'worklet' directive.

/**
 * Returns the angle of a touch around the center of a square view.
 * @param {{ x: number, y: number }} point Relative to the view's top left corner.
 * @param {number} size Width of the view, in the unit of `point`.
 * @returns {number} Degrees clockwise from 12 o'clock, -180 to 180.
 */
export function getTouchAngleDeg({ x, y }, size) {
  'worklet';
  return (Math.atan2(x - size / 2, size / 2 - y) * 180) / Math.PI;
}

/**
 * Returns the shortest rotation from one angle to another.
 * @param {number} fromDeg
 * @param {number} toDeg
 * @returns {number} Degrees, -180 to 180.
 */
export function getShortestTurnDeg(fromDeg, toDeg) {
  'worklet';
  return toDeg - fromDeg - 360 * Math.round((toDeg - fromDeg) / 360);
}
