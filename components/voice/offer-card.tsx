import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ConfirmChip } from '@/src/store/voice/action';
import { closeVoice } from '@/src/store/voice/listening';
import { confirmChip, dismissOffer, undoOffer } from '@/src/store/voice/proposals';
import type { Offer } from '@/src/store/voice/state';
import { colors, radius, space } from '@/src/theme';
import { Banner, Button, Column, Icon, Press, Row, Text } from '../ui';

function ChipButton({ chip, onPress }: { chip: ConfirmChip; onPress(): unknown }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column>
      {!!chip.note && <Banner message={chip.note} />}
      <Press label={chip.label} accessibilityHint={chip.details?.join(', ')} onPress={onPress} style={styles.chip}>
        <Icon name={chip.icon} size={26} tone="onBright" />
        <Column grow gap="none">
          <Text variant="heading" tone="onBright">
            {chip.label}
          </Text>
          {(chip.details?.length ? chip.details : [t('voice.tapToConfirm')]).map((line, index) => (
            <Text key={index} variant="label" tone="onBright">
              {line}
            </Text>
          ))}
        </Column>
        <Icon name="checkmark-circle" size={30} tone="onBright" />
      </Press>
    </Column>
  );
}

export function OfferCard({ offer }: { offer: Offer }): ReactElement | null {
  const { t } = useTranslation();
  const { chips, outcome } = offer;
  if (outcome) {
    const undo = outcome.undo && { title: t('common.undo'), onPress: () => undoOffer(offer) };
    return <Banner tone="success" message={outcome.said} action={undo} />;
  }
  if (!chips.length) return null;
  const edit = chips.length === 1 ? chips[0]?.edit : undefined;
  return (
    <Column gap="xs">
      {chips.map((chip, index) => (
        <ChipButton key={index} chip={chip} onPress={() => confirmChip(offer, chip)} />
      ))}
      <Row style={styles.actions}>
        {edit && (
          <Button
            kind="quiet"
            title={t('common.edit')}
            onPress={() => {
              closeVoice();
              edit();
            }}
          />
        )}
        <Button kind="quiet" title={t('voice.dismiss')} onPress={() => dismissOffer(offer)} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: space.md,
    borderRadius: radius.xl,
    backgroundColor: colors.accent,
  },
  actions: { justifyContent: 'flex-end' },
});
