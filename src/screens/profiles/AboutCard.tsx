import { useTranslation } from 'react-i18next';
import type { Profile } from '../../../domain/model/people';
import { Card } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { Column, Row } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useLive } from '../../hooks/useLive';
import { providerProfileById } from '../../services/api/profiles';
import { CATEGORY_ICONS } from '../../theme/symbols';

export function AboutCard({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, bio, town, createdAt, hasProviderProfile } = profile;
  const service = useLive(hasProviderProfile ? providerProfileById(id) : null).data;
  return (
    <Card title={t('profiles.about.title')}>
      {bio ? <Text>{bio}</Text> : null}
      <Column>
        {service && (
          <Fact icon={CATEGORY_ICONS[service.category]}>
            {t(service.minPrice > 0 ? 'profiles.about.from' : 'profiles.about.noMinimum', {
              category: t(`common.categories.${service.category}`),
              price: format.money(service.minPrice, service.currency),
            })}
          </Fact>
        )}
        <Fact icon="map-marker-outline">
          {service
            ? t('profiles.about.area', { distance: format.distance(service.serviceRadiusKm), town })
            : town}
        </Fact>
        <Fact icon="calendar-account-outline">
          {t('profiles.about.since', { month: format.instant(createdAt, 'month') })}
        </Fact>
      </Column>
      {service?.tags.length ? (
        <Row wrap>
          {service.tags.map(tag => (
            <Pill key={tag} tone="secondary" label={tag} />
          ))}
        </Row>
      ) : null}
    </Card>
  );
}
