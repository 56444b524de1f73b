import { memo } from 'react';
import type { Review } from '../../../domain/model/engagements';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useTranslator } from '../../hooks/useTranslator';
import { Stars } from './Stars';

export const ReviewCard = memo(function ReviewCard({ review }: { review: Review }) {
  const t = useTranslator();
  const format = useFormat();
  const { from, category, createdAt, stars, text } = review;
  return (
    <Card role="article">
      <Row gap="m">
        <Avatar person={from} />
        <Column gap="xs" fill>
          <Text weight="semibold">{format.name(from)}</Text>
          <Row wrap>
            <Stars count={stars} />
            <Text size="caption" colour="quiet">
              {`${t(`common.categories.${category}`)} · ${format.instant(createdAt, 'month')}`}
            </Text>
          </Row>
        </Column>
      </Row>
      {text ? <Text size="small">{text}</Text> : null}
    </Card>
  );
});
