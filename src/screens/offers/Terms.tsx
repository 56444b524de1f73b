import { useState } from 'react';
import { Pressable } from 'react-native';
import { Text } from '../../components/Text';
import { useTranslator } from '../../hooks/useTranslator';
import { PRESSED } from '../../theme/tokens';

/** An offer's terms. Long ones stop at a word within `length` characters until they are tapped. */
export function Terms({ terms, length = 140 }: { terms: string; length?: number }) {
  const t = useTranslator();
  const [unfolded, setUnfolded] = useState(false);
  const opening = terms.length <= length ? terms : [...terms].slice(0, length).join('');
  if (opening === terms) {
    return (
      <Text size="small" colour={terms ? 'text' : 'quiet'}>
        {terms || t('offers.terms.none')}
      </Text>
    );
  }
  return (
    <Pressable
      role="button"
      aria-expanded={unfolded}
      onPress={() => setUnfolded(!unfolded)}
      style={({ pressed }) => pressed && PRESSED}
    >
      <Text size="small">{unfolded ? terms : opening.replace(/([\s.,;:]+\S{0,20})?$/, '…')}</Text>
      <Text size="small" weight="semibold" colour="primary">
        {t(unfolded ? 'offers.terms.less' : 'offers.terms.more')}
      </Text>
    </Pressable>
  );
}
