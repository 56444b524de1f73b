import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import type { DraftedNeed } from '../../../domain/model/assistant';
import { IconButton, IconDisc } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { CATEGORY_ICONS } from '../../theme/symbols';
import { PRESSED, SPACE, TOUCH_TARGET } from '../../theme/tokens';

interface Props {
  need: DraftedNeed;
  currency: string;
  onEdit(): void;
  onRemove(): void;
}

export function DraftedNeedRow({
  need: { category, note, budgetCap },
  currency,
  onEdit,
  onRemove,
}: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const categoryName = t(`common.categories.${category}`);
  const title = note || categoryName;
  const cap =
    budgetCap === null
      ? t('offers.noCap')
      : t('events.need.cap', { amount: format.money(budgetCap, currency) });
  return (
    <Row role="listitem" gap="none">
      <Pressable
        role="button"
        aria-label={t('assistant.draft.editNeed', { need: `${title}, ${categoryName}, ${cap}` })}
        onPress={onEdit}
        style={({ pressed }) => [styles.summary, pressed && PRESSED]}
      >
        <IconDisc name={CATEGORY_ICONS[category]} />
        <Column gap="none" fill>
          <Text weight="medium" numberOfLines={3}>
            {title}
          </Text>
          <Row wrap style={styles.details}>
            <Text size="small" colour="quiet">
              {categoryName}
            </Text>
            <Text size="small" colour={budgetCap === null ? 'quiet' : 'text'} weight="medium">
              {cap}
            </Text>
          </Row>
        </Column>
      </Pressable>
      <IconButton
        icon="delete-outline"
        colour="quiet"
        label={t('events.editor.removeNeed', { category: title })}
        onPress={onRemove}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  details: { rowGap: 0 },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    minHeight: TOUCH_TARGET,
    paddingVertical: SPACE.xs,
  },
});
