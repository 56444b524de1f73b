import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, Image, StyleSheet, View } from 'react-native';
import type { Photo } from '../../../../domain/model/photos';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { addressOf } from '../../../services/api/connection';
import { usePalette } from '../../../theme/scheme';
import { SPACE } from '../../../theme/tokens';

export interface Size {
  width: number;
  height: number;
}

interface Props {
  photos: Photo[];
  index: number;
  size: Size;
  onSwipe(index: number): void;
  onEndReached(): void;
}

/** Full-size photos side by side, one to a page. */
export function Pager({ photos, index, size, onSwipe, onEndReached }: Props) {
  const { width } = size;
  const list = useRef<FlatList<Photo>>(null);
  const [firstIndex] = useState(index);
  const inView = useRef(index);
  useEffect(() => {
    if (inView.current === index) return;
    inView.current = index;
    list.current?.scrollToIndex({ index, animated: false });
  }, [index]);

  return (
    <FlatList
      ref={list}
      horizontal
      pagingEnabled
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      data={photos}
      renderItem={page => <Page photo={page.item} number={page.index + 1} size={size} />}
      getItemLayout={(_, at) => ({ index: at, length: width, offset: at * width })}
      initialScrollIndex={firstIndex}
      initialNumToRender={1}
      windowSize={3}
      onEndReached={onEndReached}
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => {
        const nearest = Math.round(nativeEvent.contentOffset.x / width);
        if (nearest === inView.current || !photos[nearest]) return;
        inView.current = nearest;
        onSwipe(nearest);
      }}
    />
  );
}

function Page({ photo, number, size }: { photo: Photo; number: number; size: Size }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const [state, setState] = useState<'loading' | 'shown' | 'failed'>('loading');
  const [listeners] = useState({
    onLoad: () => setState('shown'),
    onError: () => setState('failed'),
  });
  return (
    <View style={[styles.page, size]}>
      {state === 'loading' && (
        <ActivityIndicator aria-label={t('common.loading')} color={palette.onPhoto} />
      )}
      {state === 'failed' ? (
        <>
          <Text colour="onPhoto">{t('common.loadFailed')}</Text>
          <Button label={t('common.retry')} onPress={() => setState('loading')} />
        </>
      ) : (
        <Image
          accessible
          aria-label={t('profiles.photos.numbered', { number })}
          source={{ uri: addressOf(photo.url) }}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
          {...listeners}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { alignItems: 'center', justifyContent: 'center', gap: SPACE.m },
});
