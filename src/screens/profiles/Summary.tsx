import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Profile } from '../../../domain/model/people';
import { isOrganizer } from '../../../domain/roles';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Divider, Row } from '../../components/Layout';
import { PhoneVerifiedMark } from '../../components/PhoneVerifiedMark';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';

/** Who someone is, and their record. */
export function Summary({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap="l">
        <Avatar person={profile} size={96} />
        <Column gap="xs" fill>
          <Text role="heading" aria-level={2} size="lead">
            {profile.displayName}
          </Text>
          <Text size="small" colour="quiet">
            {t(`common.roles.${profile.role}`)}
          </Text>
          {profile.phoneVerified && <PhoneVerifiedMark />}
        </Column>
      </Row>
      {profile.role !== 'seeker' && <TrackRecord profile={profile} />}
    </Card>
  );
}

function TrackRecord({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { ratingAvg, ratingCount, completedCount, eventsCompleted } = profile;
  const rated = ratingCount > 0;
  return (
    <>
      <Divider />
      <Row top wrap>
        <Score
          starred={rated}
          value={rated ? format.rating(ratingAvg) : t('common.unrated')}
          label={t('profiles.record.reviews', { count: ratingCount })}
        />
        {profile.hasProviderProfile && (
          <Score
            value={format.number(completedCount)}
            label={t('profiles.record.engagements', { count: completedCount })}
          />
        )}
        {isOrganizer(profile.role) && (
          <Score
            value={format.number(eventsCompleted)}
            label={t('profiles.record.events', { count: eventsCompleted })}
          />
        )}
      </Row>
    </>
  );
}

function Score({ value, label, starred }: { value: string; label: string; starred?: boolean }) {
  return (
    <Column accessible centred gap="none" style={styles.score}>
      <Row gap="xs">
        {starred && <Icon name="star" colour="warning" />}
        <Text size="title">{value}</Text>
      </Row>
      <Text size="caption" colour="quiet" centred>
        {label}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ score: { flexGrow: 1, flexBasis: 72 } });
