import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import type { Form } from '../../hooks/useForm';
import { t } from '../../locales';
import { layout } from '../../theme/metrics';
import { confirm } from '../../stores/questionStore';
import { PillButton } from '../buttons/PillButton';
import { ScreenFrame } from '../ScreenFrame';
import { Words } from '../Words';

interface Props<Fields, Value> {
  title: string;
  form: Form<Fields, Value>;
  saveLabel?: string;
  onSave(value: Value): Promise<boolean>;
  /** Where to go after a save, if not back. */
  afterSave?: () => void;
  /** Offers Delete, behind a confirmation. */
  deletion?: { name: string; run(): Promise<boolean>; after?: () => void };
  children: ReactNode;
}

/** A form's screen, with Save kept in view above the keyboard. */
export function FormFrame<Fields, Value>({
  title,
  form,
  saveLabel,
  onSave,
  afterSave,
  deletion,
  children,
}: Props<Fields, Value>): ReactElement {
  const navigation = useNavigation();
  const footer = (
    <>
      {form.isRefused && (
        <Words variant="smallStrong" style={layout.centred}>
          {t('common.fixFields')}
        </Words>
      )}
      <PillButton label={saveLabel ?? t('common.save')} onPress={() => void form.submit(onSave, afterSave)} />
    </>
  );
  const askToDelete = (name: string): Promise<boolean> =>
    confirm({ ...t('common.deleteQuestion', { name, returnObjects: true }), isDestructive: true });

  return (
    <ScreenFrame title={title} onBack={navigation.goBack} footer={footer} scrollKey={form.refusals}>
      {children}
      {deletion && (
        <PillButton
          label={t('common.delete')}
          look="danger"
          onPress={() =>
            void form.finish(async () => (await askToDelete(deletion.name)) && deletion.run(), deletion.after)
          }
        />
      )}
    </ScreenFrame>
  );
}
