import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { YEAR_DAYS } from '@/core/health/trend';
import { Segmented } from '../ui';

interface Props {
  value: number;
  onChange(days: number): void;
  withYear?: boolean;
}

export function RangeChoice({ withYear, ...choice }: Props): ReactElement {
  const { t } = useTranslation();
  const options = [
    { value: 7, title: t('health.range.week') },
    { value: 30, title: t('health.range.month') },
    ...(withYear ? [{ value: YEAR_DAYS, title: t('health.range.year') }] : []),
  ];
  return <Segmented label={t('health.range.label')} options={options} {...choice} />;
}
