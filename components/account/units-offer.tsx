import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { guessUnits } from '@/src/platform/locale';
import { chooseUnits, useUnitsUnasked } from '@/src/store/account/units-offer';
import { Button, Card, Text } from '../ui';

export function UnitsOffer(): ReactElement | null {
  const { t } = useTranslation();
  const unasked = useUnitsUnasked();
  if (!unasked.data) return null;
  const guess = guessUnits();
  const other = guess === 'metric' ? 'imperial' : 'metric';
  return (
    <Card>
      <Text variant="strong">{t('account.unitsQuestion')}</Text>
      <Text variant="caption" tone="muted">
        {t('account.unitsHint')}
      </Text>
      <Button icon="checkmark" title={t(`account.${guess}Examples`)} onPress={() => chooseUnits(guess)} />
      <Button kind="quiet" title={t(`account.${other}Examples`)} onPress={() => chooseUnits(other)} />
    </Card>
  );
}
