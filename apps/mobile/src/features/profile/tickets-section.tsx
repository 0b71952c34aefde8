export function TicketsSection() {
  return null;
}
