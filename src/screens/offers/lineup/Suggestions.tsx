import { useTranslation } from 'react-i18next';
import type { Event } from '../../../../domain/model/events';
import { ChipGroup } from '../../../components/Chips';
import { Column } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useFormat';
import type { Spot } from './spots';
import type { LineupState } from './useLineup';

interface Props {
  event: Event;
  spots: Spot[];
  lineup: LineupState;
}

/** The two ways to fill every tick at once, and what they could not do. */
export function Suggestions({
  event: { title, budget, currency },
  spots,
  lineup: { suggested, suggest },
}: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const offers = spots.flatMap(spot => spot.offers);
  return (
    <Column gap="xs">
      <Text size="heading">{title}</Text>
      {offers.some(bid => bid.currency === currency) && (
        <>
          <Text size="small" colour="quiet">
            {t('lineup.help')}
          </Text>
          <ChipGroup
            label={t('lineup.suggest')}
            value={suggested?.aim ?? null}
            onChange={suggest}
            choices={[
              { value: 'lowestPrice', label: t('lineup.lowestPrice') },
              {
                value: 'bestRated',
                label: t(budget === null ? 'lineup.bestRated' : 'lineup.bestRatedWithin'),
              },
            ]}
          />
        </>
      )}
      {suggested && suggested.shortfall > 0 && (
        <Notice
          tone="warning"
          title={t('lineup.noFit.title')}
          text={t('lineup.noFit.help', { amount: format.money(suggested.shortfall, currency) })}
        />
      )}
      {suggested && offers.some(bid => bid.currency !== currency) && (
        <Notice text={t('lineup.otherCurrencies', { currency })} />
      )}
    </Column>
  );
}
