import { useTranslation } from 'react-i18next';
import type { Engagement } from '../../../domain/model/engagements';
import { Avatar } from '../../components/Avatar';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';

/** Who is being paid, and for what. */
export function Payee({ engagement: { provider, category, event } }: { engagement: Engagement }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row gap="m">
      <Avatar person={provider} />
      <Column gap="none" fill>
        <Text weight="semibold">{format.name(provider)}</Text>
        <Text size="small" colour="quiet">
          {`${t(`common.categories.${category}`)} · ${event.title}`}
        </Text>
      </Column>
    </Row>
  );
}
