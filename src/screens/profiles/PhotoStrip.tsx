import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';
import { useLive } from '../../hooks/useLive';
import { photosOf } from '../../services/api/photos';
import { PhotoRow } from './photos/PhotoRow';

/** A provider's newest photos in one line that fills its parent's width. They lead to the profile. */
export function PhotoStrip({ userId, count }: { userId: string; count: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: photos, refusal } = useLive(photosOf(userId).first(count));
  if (photos?.length) {
    const openProfile = () => navigation.navigate('Profile', { userId });
    return <PhotoRow photos={photos} columns={count} onOpen={openProfile} />;
  }
  const waiting = refusal ? 'common.loadFailed' : 'common.loading';
  return (
    <Text size="small" colour="quiet">
      {t(photos ? 'profiles.photos.none' : waiting)}
    </Text>
  );
}
