import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { MenuGroup, MenuRow } from '../../components/Menu';
import { useTasks } from './useTasks';

/** Heads Home with what waits on the reader across events. It shows nothing when nothing does. */
export function NeedsYourAction() {
  const { t } = useTranslation();
  const follow = useLinkTo();
  const { tasks, showMore, showFewer } = useTasks();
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
      <Row wrap>
        {showMore && <Button compact kind="plain" label={t('todo.more')} onPress={showMore} />}
        {showFewer && <Button compact kind="plain" label={t('todo.fewer')} onPress={showFewer} />}
      </Row>
    </MenuGroup>
  );
}
