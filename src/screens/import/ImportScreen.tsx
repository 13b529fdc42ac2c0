import { type ReactElement, useMemo } from 'react';
import { PlanVerdict } from '../../components/afford/PlanVerdict';
import { PillButton } from '../../components/buttons/PillButton';
import { Card } from '../../components/Card';
import { NoteLine } from '../../components/messages/NoteLine';
import { ListRow } from '../../components/rows/ListRow';
import { ScreenFrame } from '../../components/ScreenFrame';
import { SharedText } from '../../components/SharedText';
import { Words } from '../../components/Words';
import { readProposal, withFirstDate } from '../../domain/forms/affordForm';
import { alreadySaved, importedFields, isForeign, usesDefaults } from '../../domain/forms/importedFields';
import { useBook } from '../../hooks/useBook';
import { useFormats } from '../../hooks/useFormats';
import { t } from '../../locales';
import type { ScreenProps } from '../../navigation/routes';
import { setPurchase } from '../../stores/affordStore';
import { layout } from '../../theme/metrics';
import { ReadFields } from './components/ReadFields';

export function ImportScreen({ navigation, route }: ScreenProps<'Import'>): ReactElement {
  const { text, confirmation: read } = route.params;
  const book = useBook();
  const formats = useFormats();
  const { today, currency } = formats;
  const fields = useMemo(() => importedFields(read, formats), [read, formats]);
  const proposal = useMemo(() => readProposal(fields, formats).value, [fields, formats]);
  const twin = alreadySaved(book.ledger, read, today);

  function openAfford(): void {
    setPurchase(fields.firstDate < today ? withFirstDate(fields, today, formats) : fields, today);
    navigation.popTo('Tabs', { screen: 'Afford' });
  }

  const footer = (
    <>
      <PillButton
        label={t('reading.review')}
        onPress={() => navigation.navigate('DebtForm', { kind: fields.kind, fields })}
      />
      {(fields.kind !== 'deferred_interest' || read.promoEndDate) && (
        <PillButton label={t('afford.title')} look="plain" onPress={openAfford} />
      )}
      <Words variant="small" style={layout.centred}>
        {t('reading.nothingSaved')}
      </Words>
    </>
  );

  return (
    <ScreenFrame title={t('reading.title')} onBack={navigation.goBack} footer={footer}>
      {twin && (
        <Card>
          <ListRow
            icon="content-duplicate"
            title={t('reading.alreadySaved')}
            detail={t('reading.alreadySavedAs', { name: twin.name, date: formats.day(twin.startDate) })}
            onPress={() => navigation.navigate('DebtDetail', { debtId: twin.id })}
          />
        </Card>
      )}
      <ReadFields read={read} />
      {isForeign(read, currency) && (
        <Card>
          <NoteLine
            icon="alert"
            tone="caution"
            text={t('reading.foreign', { theirs: read.currency, ours: currency })}
          />
        </Card>
      )}
      {proposal && (
        <PlanVerdict book={book} proposal={proposal}>
          {usesDefaults(read) && (
            <NoteLine icon="help-circle" tone="caution" text={t('reading.usesDefaults')} />
          )}
        </PlanVerdict>
      )}
      <SharedText text={text} sources={read.sources} />
    </ScreenFrame>
  );
}
