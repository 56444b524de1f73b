import { memo } from 'react';
import type { Block } from '../../../domain/model/people';
import { ActionButton } from '../../components/ActionButton';
import { Avatar } from '../../components/Avatar';
import { Blank } from '../../components/Blank';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { useBlocking } from '../../components/safety/useBlocking';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useMe } from '../../hooks/useMe';
import { usePaged } from '../../hooks/usePaged';
import { useTranslator } from '../../hooks/useTranslator';
import { blocksBy } from '../../services/api/safety';

export function BlockedPeople() {
  const t = useTranslator();
  const blocks = usePaged(blocksBy(useMe().id));
  return (
    <Screen fixed>
      <PagedList
        list={blocks}
        renderRow={block => <BlockCard block={block} />}
        blank={
          <Blank
            icon="account-check-outline"
            title={t('safety.list.emptyTitle')}
            help={t('safety.list.emptyHelp')}
          />
        }
      />
    </Screen>
  );
}

const BlockCard = memo(function BlockCard({ block: { blocked, createdAt } }: { block: Block }) {
  const t = useTranslator();
  const format = useFormat();
  const { unblock } = useBlocking(blocked);
  return (
    <Card role="article">
      <Row gap="m">
        <Avatar person={blocked} />
        <Column gap="none" fill>
          <Text weight="semibold">{format.name(blocked)}</Text>
          <Text size="small" colour="quiet">
            {t('safety.list.since', { day: format.instant(createdAt, 'shortDay') })}
          </Text>
        </Column>
      </Row>
      <ActionButton kind="outlined" label={t('safety.unblock')} action={unblock} />
    </Card>
  );
});
