import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import type { Person } from '../../../../domain/model/people';
import { Card } from '../../../components/Card';
import { IconDisc } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { createListSpacing } from '../../../components/listSpacing';
import { Screen } from '../../../components/Screen';
import { ShowMore } from '../../../components/ShowMore';
import { Text } from '../../../components/Text';
import { Waiting } from '../../../components/Waiting';
import { SPACE } from '../../../theme/tokens';
import { AlbumTabs } from './AlbumTabs';
import { PhotoRow } from './PhotoRow';
import { UploadTray } from './UploadTray';
import { usePortfolio, type PortfolioState } from './usePortfolio';
import { Viewer } from './Viewer';

const COLUMNS = 3;

interface Props {
  owner: Person;
  above: ReactNode;
  below: ReactNode;
}

/** A provider's page. It is built around the photo grid, so only the rows in view hold pictures. */
export function Portfolio({ owner, above, below }: Props) {
  const { t } = useTranslation();
  const portfolio = usePortfolio(owner.id);
  const [viewedId, view] = useState<string>();
  const list = portfolio.photos;
  const photos = list.data ?? [];
  const rowStarts = [...photos.keys()].filter(index => index % COLUMNS === 0);
  return (
    <Screen fixed footer={portfolio.mine && <UploadTray addPhotos={portfolio.addPhotos} />}>
      <FlatList
        {...LIST_SPACING}
        tabIndex={0}
        data={rowStarts}
        keyExtractor={String}
        renderItem={({ item }) => (
          <PhotoRow photos={photos} from={item} columns={COLUMNS} onOpen={view} />
        )}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <Column gap="m">
            {above}
            <AlbumTabs {...portfolio} />
          </Column>
        }
        ListEmptyComponent={list.data ? <NoPhotos {...portfolio} /> : <Waiting live={list} />}
        ListFooterComponent={
          <Column gap="l" style={styles.below}>
            <ShowMore list={list} label={t('profiles.photos.more')} />
            {below}
          </Column>
        }
      />
      {viewedId && (
        <Viewer
          portfolio={portfolio}
          owner={owner}
          firstId={viewedId}
          onClose={() => view(undefined)}
        />
      )}
    </Screen>
  );
}

function NoPhotos({ mine, album, albums }: PortfolioState) {
  const { t } = useTranslation();
  const where = album ? 'album' : albums.length > 0 ? 'gallery' : 'profile';
  return (
    <Card>
      <Row gap="m">
        <IconDisc name="image-multiple-outline" />
        <Text size="small" colour="quiet" fill>
          {mine ? t(`profiles.photos.emptyMine.${where}`) : t(`profiles.photos.empty.${where}`)}
        </Text>
      </Row>
    </Card>
  );
}

const LIST_SPACING = createListSpacing(SPACE.xs);

const styles = StyleSheet.create({
  content: { padding: SPACE.l },
  below: { paddingTop: SPACE.m },
});
