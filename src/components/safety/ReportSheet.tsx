import { REPORT_NOTE_MAX, REPORT_REASONS } from '../../../domain/actions/accounts';
import { useMe } from '../../hooks/useMe';
import { useTranslator } from '../../hooks/useTranslator';
import { ActionButton } from '../ActionButton';
import { Button } from '../Button';
import { Fact } from '../Fact';
import { ChoiceField } from '../form/ChoiceField';
import { TextField } from '../form/TextField';
import { MenuRow } from '../Menu';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { useSafety, type Safety, type SafetyOptions } from './useSafety';

/** Reports something, and offers to block whoever is behind it. Every step fills the same open sheet. */
export function ReportSheet(options: SafetyOptions) {
  const t = useTranslator();
  const safety = useSafety(options);
  const { target, person, onClose } = options;
  const { name, goTo, isBlocked } = safety;
  const title = t(`safety.report.${target.kind}`);

  switch (safety.step) {
    case 'menu':
      return (
        <Sheet title={t('safety.title')} onClose={onClose}>
          <Choices safety={safety} reportTitle={title} />
        </Sheet>
      );
    case 'report':
      return (
        <Sheet
          title={title}
          onClose={onClose}
          footer={<ActionButton label={t('safety.send')} action={safety.send} />}
        >
          <ReportFields safety={safety} />
        </Sheet>
      );
    case 'sent':
      return (
        <Sheet title={t('safety.sent')} onClose={onClose}>
          <Notice tone="success" text={t('safety.thanks')} />
          <Button label={t('common.done')} onPress={onClose} />
          {!isBlocked && !person.deleted && (
            <Button
              kind="outlined"
              destructive
              label={t('safety.blockName', { name })}
              onPress={() => goTo('block')}
            />
          )}
        </Sheet>
      );
    case 'block':
      return (
        <Sheet
          title={t('safety.blockQuestion', { name })}
          onClose={onClose}
          footer={<ActionButton destructive label={t('safety.block')} action={safety.block} />}
        >
          <BlockEffects />
        </Sheet>
      );
  }
}

function Choices({ safety, reportTitle }: { safety: Safety; reportTitle: string }) {
  const t = useTranslator();
  const { name, goTo } = safety;
  return (
    <>
      <MenuRow
        icon="flag-outline"
        title={reportTitle}
        subtitle={t('safety.reportHelp')}
        onPress={() => goTo('report')}
      />
      {safety.isBlocked ? (
        <ActionButton
          kind="outlined"
          label={t('safety.unblockName', { name })}
          action={safety.unblock}
        />
      ) : (
        <MenuRow
          icon="account-cancel-outline"
          destructive
          title={t('safety.blockName', { name })}
          subtitle={t('safety.blockHelp')}
          onPress={() => goTo('block')}
        />
      )}
    </>
  );
}

function ReportFields({ safety: { control, name } }: { safety: Safety }) {
  const t = useTranslator();
  return (
    <>
      <Text size="small" colour="quiet">
        {t('safety.confidential', { name })}
      </Text>
      <ChoiceField
        control={control}
        name="reason"
        label={t('safety.reason')}
        choices={REPORT_REASONS.map(value => ({ value, label: t(`safety.reasons.${value}`) }))}
      />
      <TextField
        control={control}
        name="note"
        label={t('safety.note')}
        multiline
        max={REPORT_NOTE_MAX}
      />
    </>
  );
}

function BlockEffects() {
  const t = useTranslator();
  const { role } = useMe();
  return (
    <>
      {role === 'seeker' ? (
        <Fact icon="eye-off-outline">{t('safety.blockEffects.events')}</Fact>
      ) : (
        <>
          <Fact icon="message-off-outline">{t('safety.blockEffects.contact')}</Fact>
          <Fact icon="tag-off-outline">{t('safety.blockEffects.bids')}</Fact>
          <Fact icon="calendar-check-outline">{t('safety.blockEffects.bookings')}</Fact>
        </>
      )}
      <Fact icon="cog-outline">{t('safety.blockEffects.undo')}</Fact>
    </>
  );
}
