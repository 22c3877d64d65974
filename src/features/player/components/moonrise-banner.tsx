import { findNextFestival, useFestivalWindowLabels, useToday } from '@/almanac';
import { useFestivals } from '@/catalog';
import { StatusBanner } from '@/components';

/** Renders only on the day of a festival whose pooja window is moonrise. */
export function MoonriseBanner({ festivalId }: { festivalId: string | undefined }) {
  const today = useToday();
  const { formatWindowSummary } = useFestivalWindowLabels();
  const festival = useFestivals().find(({ id }) => id === festivalId);
  const occurrence = festival?.poojaWindow === 'moonrise' && findNextFestival([festival], today);
  if (!occurrence || occurrence.date > today.date) return null;

  const summary = formatWindowSummary(occurrence, today.location);
  return summary ? <StatusBanner tone="info" icon="moon-outline" title={summary} /> : null;
}
