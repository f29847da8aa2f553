interface OpeningPeriod {
  weekday: number;
  opensAt: string;
  closesAt: string;
}

function isOverlapping(first: OpeningPeriod, second: OpeningPeriod): boolean {
  return (
    first.weekday === second.weekday &&
    first.opensAt < second.closesAt &&
    second.opensAt < first.closesAt
  );
}

export function hasOverlappingPeriods(periods: OpeningPeriod[]): boolean {
  return periods.some((period, index) =>
    periods.slice(index + 1).some((laterPeriod) => isOverlapping(period, laterPeriod)),
  );
}
