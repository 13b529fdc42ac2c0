import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { canBeMarked } from '../../domain/changes/marks';
import { monthOf } from '../../domain/dates/day';
import type { DueItem } from '../../domain/months/dueItem';
import { useFormats } from '../../hooks/useFormats';
import { t } from '../../locales';
import { togglePaid } from '../../stores/paidMarks';
import { layout, TOUCH_TARGET } from '../../theme/metrics';
import type { Tone } from '../../theme/palettes';
import { Box } from '../primitives/Box';
import { Touchable } from '../primitives/Touchable';
import { Icon, type IconName } from '../Icon';
import { Words } from '../Words';
import { iconOf } from './dueItemText';

interface ActionProps {
  icon: IconName;
  tone?: Tone;
  label: string;
  /** What it acts on, for screen readers. */
  subject: string;
  onPress(): void;
}

export function RowAction({ icon, tone, label, subject, onPress }: ActionProps): ReactElement {
  return (
    <Touchable aria-label={`${label}: ${subject}`} onPress={onPress} style={styles.action}>
      <Icon name={icon} size={26} tone={tone} />
      <Words variant="tinyStrong" style={layout.centred}>
        {label}
      </Words>
    </Touchable>
  );
}

/** "Mark paid" or "Unmark". An estimate is confirmed instead; subscriptions and goals need neither. */
export function PaidToggle({ item }: { item: DueItem }): ReactElement {
  const navigation = useNavigation();
  const formats = useFormats();
  const subject = `${item.name}, ${formats.shortDay(item.date)}`;
  if (canBeMarked(item)) {
    const look =
      item.state === 'paid'
        ? ({ icon: 'check-circle', tone: 'fits', label: t('common.unmark') } as const)
        : ({ icon: 'circle-outline', label: t('common.markPaid') } as const);
    return <RowAction {...look} subject={subject} onPress={() => void togglePaid(item, formats)} />;
  }
  if (item.source === 'card' && monthOf(item.date) === monthOf(formats.today)) {
    return (
      <RowAction
        icon="credit-card-check-outline"
        label={t('debts.card.confirm')}
        subject={subject}
        onPress={() => navigation.navigate('ConfirmBalance', { debtId: item.debt.id })}
      />
    );
  }
  return (
    <Box style={styles.action}>
      <Icon name={iconOf(item)} tone="muted" />
    </Box>
  );
}

const styles = StyleSheet.create({
  action: { minWidth: 58, minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
