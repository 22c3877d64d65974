import { TimeZoneNote } from '@/almanac';
import { SummaryTileRow } from '@/components';
import { ContinueReadingTile, ShlokaOfTheDay } from '@/features/library';
import { ResumePoojaBanner } from '@/features/poojas';
import { SadhanaTile } from '@/features/sadhana';

import { MorningJaapButton } from './morning-jaap-button';
import { NextFestivalCard } from './next-festival-card';
import { PanchangCard } from './panchang-card';
import { TodayLayout } from './today-layout';
import { WeekdayDeitySection } from './weekday-deity-section';

export function TodayScreen() {
  return (
    <TodayLayout>
      <ResumePoojaBanner />
      <PanchangCard />
      <TimeZoneNote />
      <MorningJaapButton />
      <NextFestivalCard />
      <SummaryTileRow>
        <SadhanaTile />
        <ContinueReadingTile />
      </SummaryTileRow>
      <WeekdayDeitySection />
      <ShlokaOfTheDay />
    </TodayLayout>
  );
}
