import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { MenuGroup, MenuRow } from '../../components/Menu';
import { useFormat } from '../../hooks/useFormat';
import { SPACE } from '../../theme/tokens';
import type { useTasks } from './useTasks';

/** Heads Home with what waits on the reader across events. It shows nothing when nothing does. */
export function NeedsYourAction({
  tasks,
  showMore,
  showMoreRefusal,
  showFewer,
}: ReturnType<typeof useTasks>) {
  const { t } = useTranslation();
  const follow = useLinkTo();
  const format = useFormat();
  if (tasks.length === 0) return null;
  return (
    <MenuGroup caption={t('todo.title')}>
      {tasks.map(({ id, icon, title, subtitle, path }) => (
        <MenuRow
          key={id}
          icon={icon}
          title={title}
          subtitle={subtitle}
          onPress={() => follow(`/${path}`)}
        />
      ))}
      <Row wrap style={showMoreRefusal && styles.withRefusal}>
        {showMore && (
          <Button
            compact
            kind="plain"
            label={t('todo.more')}
            disabledBecause={showMoreRefusal && format.refusal(showMoreRefusal)}
            onPress={showMore}
          />
        )}
        {showFewer && <Button compact kind="plain" label={t('todo.fewer')} onPress={showFewer} />}
      </Row>
    </MenuGroup>
  );
}

const styles = StyleSheet.create({ withRefusal: { paddingBottom: SPACE.s } });
