import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { ROLES, type Role } from '../../../domain/roles';
import { Field, useBoxStyles, type FieldRef } from '../../components/form/Field';
import { Icon, IconDisc } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { ROLE_ICONS } from '../../theme/symbols';
import { PRESSED, SPACE } from '../../theme/tokens';

interface Props {
  ref: FieldRef;
  value: unknown;
  onChange(role: Role): void;
  error?: string;
}

const CARD = { gap: SPACE.m, paddingVertical: SPACE.m };

export function RoleCards({ ref, value, onChange, error }: Props) {
  const { t } = useTranslation();
  const box = useBoxStyles();
  return (
    <Column role="radiogroup" aria-label={t('auth.roleQuestion')}>
      <Field ref={ref} hint={t('auth.roleHint')} error={error}>
        <Text size="heading">{t('auth.roleQuestion')}</Text>
      </Field>
      {ROLES.map(role => {
        const chosen = role === value;
        return (
          <Pressable
            key={role}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(role)}
            style={({ pressed }) => [box.box, CARD, chosen && box.focused, pressed && PRESSED]}
          >
            <IconDisc name={ROLE_ICONS[role]} size={48} />
            <Column gap="none" fill>
              <Text weight="semibold">{t(`common.roles.${role}`)}</Text>
              <Text size="small" colour="quiet">
                {t(`auth.roleLines.${role}`)}
              </Text>
            </Column>
            <Icon
              name={chosen ? 'check-circle' : 'circle-outline'}
              size={24}
              colour={chosen ? 'primary' : 'quiet'}
            />
          </Pressable>
        );
      })}
    </Column>
  );
}
