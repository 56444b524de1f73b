import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Person } from '../../../../domain/model/people';
import { IconButton } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { ScreenModal } from '../../../components/ScreenModal';
import { Text } from '../../../components/Text';
import { themedStyles } from '../../../theme/scheme';
import { SPACE } from '../../../theme/tokens';
import { Pager, type Size } from './Pager';
import { PhotoActions, type PhotoTask } from './PhotoActions';
import type { PortfolioState } from './usePortfolio';

interface Props {
  portfolio: PortfolioState;
  owner: Person;
  firstId: string;
  onClose(): void;
}

/** The open tab's photos over the whole screen. Open while it is mounted. */
export function Viewer({ portfolio, owner, firstId, onClose }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { data: photos = [], hasMore, loadMore } = portfolio.photos;
  const [size, setSize] = useState<Size>();
  const [task, setTask] = useState<PhotoTask>();
  // A toast would lie under the viewer, so what was just done is said here.
  const [news, setNews] = useState('');

  // The viewer stays on its photo as the list changes, and on its place when the photo leaves.
  const indexOf = (photoId?: string) => photos.findIndex(({ id }) => id === photoId);
  const [chosen, choose] = useState<{ id?: string; index: number }>({
    id: firstId,
    index: Math.max(0, indexOf(firstId)),
  });
  const index =
    indexOf(chosen.id) >= 0 ? indexOf(chosen.id) : Math.min(chosen.index, photos.length - 1);
  const photo = photos[index];

  function turnTo(next: number) {
    choose({ id: photos[next]?.id, index: next });
    setNews('');
  }

  const position = { number: index + 1, total: `${photos.length}${hasMore ? '+' : ''}` };
  return (
    <ScreenModal
      aria-label={t('profiles.photos.title')}
      aria-hidden={task !== undefined}
      onRequestClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      <View style={[styles.backdrop, { paddingTop: top, paddingBottom: bottom }]}>
        <Row gap="xs" style={styles.bar}>
          <IconButton icon="close" colour="onPhoto" label={t('common.close')} onPress={onClose} />
          <Text colour="onPhoto" weight="medium" fill>
            {photo && t('profiles.viewer.position', position)}
          </Text>
          <PhotoActions
            photo={photo}
            owner={owner}
            portfolio={portfolio}
            task={task}
            setTask={setTask}
            onDone={setNews}
          />
        </Row>
        <View
          style={styles.stage}
          onLayout={({ nativeEvent: { layout } }) =>
            setSize({ width: layout.width, height: layout.height })
          }
        >
          {!photo && (
            <Text colour="onPhoto" centred>
              {t('profiles.viewer.noneLeft')}
            </Text>
          )}
          {photo && size && (
            <Pager
              key={size.width}
              photos={photos}
              index={index}
              size={size}
              onSwipe={turnTo}
              onEndReached={loadMore}
            />
          )}
        </View>
        <Row style={styles.bar}>
          <IconButton
            icon="chevron-left"
            colour="onPhoto"
            label={t('profiles.viewer.previous')}
            disabled={index <= 0}
            onPress={() => turnTo(index - 1)}
          />
          <Text role="status" size="small" colour="onPhoto" centred fill>
            {news}
          </Text>
          <IconButton
            icon="chevron-right"
            colour="onPhoto"
            label={t('profiles.viewer.next')}
            disabled={index >= photos.length - 1}
            onPress={() => turnTo(index + 1)}
          />
        </Row>
      </View>
    </ScreenModal>
  );
}

const useStyles = themedStyles(palette => ({
  backdrop: { flex: 1, backgroundColor: palette.photoBackdrop },
  bar: { padding: SPACE.xs },
  stage: { flex: 1, justifyContent: 'center' },
}));
