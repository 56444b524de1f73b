import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../components/Icon';
import { Text } from '../components/Text';
import { themedStyles } from '../theme/scheme';
import { SPACE } from '../theme/tokens';

export function Bell({ unread }: { unread: string | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <IconButton
      icon="bell-outline"
      label={unread ? t('common.bellUnread', { unread }) : t('common.bell')}
      onPress={() => navigation.navigate('Notifications')}
    >
      {unread && (
        <Text
          size="caption"
          weight="semibold"
          colour="onFill"
          centred
          allowFontScaling={false}
          style={styles.count}
        >
          {unread}
        </Text>
      )}
    </IconButton>
  );
}

const useStyles = themedStyles(palette => ({
  count: {
    position: 'absolute',
    top: SPACE.xs,
    right: SPACE.xs,
    minWidth: 18,
    paddingHorizontal: SPACE.xs,
    paddingVertical: 1,
    borderRadius: 9,
    overflow: 'hidden',
    backgroundColor: palette.error,
  },
}));
