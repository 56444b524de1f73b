import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PROVIDER_LIMITS } from '../../../../domain/actions/bids';
import type { BidTemplate } from '../../../../domain/model/providers';
import { Blank } from '../../../components/Blank';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Dialog } from '../../../components/Dialog';
import { Figure } from '../../../components/Fact';
import { Row } from '../../../components/Layout';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useFormat';
import { deleteTemplate } from '../../../services/api/providerSettings';
import { WithService } from '../WithService';
import { TemplateSheet } from './TemplateSheet';
import type { TemplateSource } from './useTemplateForm';

export function BidTemplates() {
  return (
    <WithService>
      {({ templates, currency }) => <TemplateList templates={templates} currency={currency} />}
    </WithService>
  );
}

function TemplateList({ templates, currency }: { templates: BidTemplate[]; currency: string }) {
  const { t } = useTranslation();
  const [editing, setEditing] = useState<TemplateSource | null>(null);
  const limit = PROVIDER_LIMITS.templates;
  return (
    <Screen
      footer={
        <Button
          icon="plus"
          label={t('requests.templates.add')}
          disabledBecause={
            templates.length >= limit ? t('refusals.too_many_templates', { limit }) : null
          }
          onPress={() => setEditing({ currency })}
        />
      }
    >
      {templates.length === 0 && (
        <Blank
          icon="lightning-bolt-outline"
          title={t('requests.templates.none')}
          help={t('requests.templates.help')}
        />
      )}
      {templates.map(template => (
        <TemplateCard
          key={template.id}
          template={template}
          onEdit={() => setEditing({ template, currency: template.currency })}
        />
      ))}
      {editing && <TemplateSheet {...editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}

function TemplateCard({ template, onEdit }: { template: BidTemplate; onEdit(): void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [deleting, setDeleting] = useState(false);
  const { id, name, pricing, amount, currency, terms } = template;
  return (
    <Card role="article" title={name}>
      <Figure
        strong
        label={t(`requests.templates.pricings.${pricing}`)}
        value={format.money(amount, currency)}
      />
      {terms ? (
        <Text size="small" colour="quiet" numberOfLines={3}>
          {terms}
        </Text>
      ) : null}
      <Row wrap>
        <Button compact kind="outlined" label={t('requests.templates.edit')} onPress={onEdit} />
        <Button
          compact
          destructive
          kind="plain"
          label={t('requests.templates.delete')}
          onPress={() => setDeleting(true)}
        />
      </Row>
      {deleting && (
        <Dialog
          destructive
          icon="trash-can-outline"
          title={t('requests.templates.deleteTitle', { name })}
          consequence={t('requests.templates.deleteConsequence')}
          confirmLabel={t('requests.templates.delete')}
          onConfirm={() => deleteTemplate({ templateId: id })}
          onClose={() => setDeleting(false)}
        />
      )}
    </Card>
  );
}
