import { DAYS_PER_WEEK } from '@/panchang';
import {
  addDays,
  formatIsoDate,
  getIsoWeekday,
  parseIsoDate,
  type IsoDate,
} from '@/time/zoned-time';

/** ISO weekdays in column order. Indian calendars begin the week on Sunday. */
export const WEEKDAY_COLUMNS = [7, 1, 2, 3, 4, 5, 6];

function getColumnIndex(date: IsoDate): number {
  return WEEKDAY_COLUMNS.indexOf(getIsoWeekday(date));
}

export function getWeekStart(date: IsoDate): IsoDate {
  return addDays(date, -getColumnIndex(date));
}

/** The first date of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStart(date: IsoDate, monthOffset = 0): IsoDate {
  const { year, month } = parseIsoDate(date);
  return formatIsoDate({ year, month: month + monthOffset, day: 1 });
}

export function listMonthDates(monthStart: IsoDate): IsoDate[] {
  const dayCount = parseIsoDate(addDays(getMonthStart(monthStart, 1), -1)).day;
  return Array.from({ length: dayCount }, (_, dayIndex) => addDays(monthStart, dayIndex));
}

/** Arranges one cell per day from `firstDate` in rows of seven, padded with null. */
export function splitIntoWeeks<Cell>(firstDate: IsoDate, cells: Cell[]): (Cell | null)[][] {
  const leadingCount = getColumnIndex(firstDate);
  const weekCount = Math.ceil((leadingCount + cells.length) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    WEEKDAY_COLUMNS.map(
      (_weekday, columnIndex) =>
        cells[weekIndex * DAYS_PER_WEEK + columnIndex - leadingCount] ?? null,
    ),
  );
}
