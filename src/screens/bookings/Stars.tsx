import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { MOST_STARS } from '../../../domain/actions/engagements';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { PRESSED, TOUCH_TARGET } from '../../theme/tokens';

const SCALE = Array.from({ length: MOST_STARS }, (_, index) => index + 1);

function Star({ lit, size }: { lit: boolean; size: number }) {
  return (
    <Icon name={lit ? 'star' : 'star-outline'} colour={lit ? 'warning' : 'quiet'} size={size} />
  );
}

export function Stars({ count }: { count: number }) {
  const { t } = useTranslation();
  return (
    <Row gap="none" accessible role="img" aria-label={t('bookings.review.stars', { count })}>
      {SCALE.map(star => (
        <Star key={star} lit={star <= count} size={18} />
      ))}
    </Row>
  );
}

interface PickerProps {
  label: string;
  value: number;
  onChange(stars: number): void;
}

export function StarPicker({ label, value, onChange }: PickerProps) {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" aria-label={label} wrap>
      {SCALE.map(count => (
        <Pressable
          key={count}
          role="radio"
          aria-checked={count === value}
          aria-label={t('bookings.review.stars', { count })}
          onPress={() => onChange(count)}
          style={({ pressed }) => [styles.target, pressed && PRESSED]}
        >
          <Star lit={count <= value} size={40} />
        </Pressable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
