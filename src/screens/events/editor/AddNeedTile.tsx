import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable } from 'react-native';
import type { Category } from '../../../../domain/roles';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { themedStyles } from '../../../theme/scheme';
import { CONTROL_HEIGHT, PRESSED, RADIUS, SPACE } from '../../../theme/tokens';
import { CategorySheet } from './CategorySheet';

export function AddNeedTile({ onAdd }: { onAdd(category: Category): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [choosing, setChoosing] = useState(false);
  const choose = () => {
    Keyboard.dismiss();
    setChoosing(true);
  };
  return (
    <>
      <Pressable
        role="button"
        onPress={choose}
        style={({ pressed }) => [styles.tile, pressed && PRESSED]}
      >
        <Icon name="plus" colour="primary" />
        <Text weight="semibold" colour="primary">
          {t('events.editor.addNeed')}
        </Text>
      </Pressable>
      {choosing && <CategorySheet onChoose={onAdd} onClose={() => setChoosing(false)} />}
    </>
  );
}

const useStyles = themedStyles(palette => ({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    minHeight: CONTROL_HEIGHT,
    padding: SPACE.l,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: palette.primary,
  },
}));
