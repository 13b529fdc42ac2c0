import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { PillButton } from '../../../components/buttons/PillButton';
import { Card } from '../../../components/Card';
import { chipsOf } from '../../../components/rows/dueItemText';
import { ListRow } from '../../../components/rows/ListRow';
import { PaidToggle } from '../../../components/rows/PaidToggle';
import { Words } from '../../../components/Words';
import type { Debt } from '../../../domain/ledger/records';
import { nearbyCardPayments } from '../../../domain/months/cardSource';
import type { MonthBook } from '../../../domain/months/monthBook';
import { useFormats } from '../../../hooks/useFormats';
import { t } from '../../../locales';

export function CardDetail({ book, card }: { book: MonthBook; card: Debt }): ReactElement {
  const navigation = useNavigation();
  const { money, weekday } = useFormats();
  const payments = nearbyCardPayments(book.ledger, card, book.today);
  return (
    <>
      {card.status === 'active' && (
        <PillButton
          label={t('debts.card.confirmBalance')}
          onPress={() => navigation.navigate('ConfirmBalance', { debtId: card.id })}
        />
      )}
      <Card title={t('debts.card.payments')}>
        {payments.length === 0 && <Words tone="muted">{t('debts.card.nothingPlanned')}</Words>}
        {payments.map((item) => (
          <ListRow
            key={item.key}
            title={weekday(item.date)}
            chips={chipsOf(item, book.today)}
            amount={money(item.amountCents)}
            action={<PaidToggle item={item} />}
          />
        ))}
      </Card>
    </>
  );
}
