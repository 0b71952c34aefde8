export function PointsSection() {
  return null;
}
