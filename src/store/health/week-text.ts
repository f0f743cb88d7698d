import { addsUp } from '@/core/health/kinds';
import type { WeekRow } from '@/core/health/trend';
import { shiftDate } from '@/core/time';
import type { UnitSystem } from '@/core/units';
import { t } from '../../i18n';
import { formatDate } from '../../utils/format';
import { formatChange, formatMetric, kindName } from './amounts';

export function weekRange(today: string): string {
  const day = (date: string): string => formatDate(date, { day: 'numeric', month: 'short', year: 'numeric' });
  return `${day(shiftDate(today, -6))} – ${day(today)}`;
}

export function weekCells(
  { kind, current, previous }: WeekRow,
  system: UnitSystem,
): [name: string, current: string, previous: string, change: string] {
  const amount = (value: number | null): string => (value === null ? '–' : formatMetric(kind, value, system));
  const name = addsUp(kind) ? t('health.week.perDay', { kind: kindName(kind) }) : kindName(kind);
  const change = current === null || previous === null ? '–' : formatChange(kind, previous, current, system);
  return [name, amount(current), amount(previous), change];
}

export function weekMarkdown(rows: WeekRow[], today: string, system: UnitSystem): string {
  const headings = [
    t('health.week.measure'),
    t('health.week.current'),
    t('health.week.previous'),
    t('health.week.change'),
  ];
  const table = [headings, ['---', '--:', '--:', '--:'], ...rows.map((row) => weekCells(row, system))];
  return [
    `## ${t('health.week.title')}: ${weekRange(today)}`,
    '',
    ...table.map((cells) => `| ${cells.join(' | ')} |`),
    '',
  ].join('\n');
}
