import { useTranslation } from 'react-i18next';
import { CATEGORIES, type Category } from '../../../../domain/roles';
import { Column } from '../../../components/Layout';
import { MenuRow } from '../../../components/Menu';
import { Sheet } from '../../../components/Sheet';
import { CATEGORY_ICONS } from '../../../theme/symbols';

interface Props {
  onChoose(category: Category): void;
  onClose(): void;
}

export function CategorySheet({ onChoose, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('events.editor.whichCategory')} onClose={onClose}>
      <Column gap="none">
        {CATEGORIES.map(category => (
          <MenuRow
            key={category}
            icon={CATEGORY_ICONS[category]}
            title={t(`common.categories.${category}`)}
            subtitle={t(`events.categoryExamples.${category}`)}
            onPress={() => {
              onClose();
              onChoose(category);
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}
