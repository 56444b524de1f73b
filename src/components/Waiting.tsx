import { View } from 'react-native';
import { useFormat } from '../hooks/useFormat';
import type { Live } from '../hooks/useLive';
import { useTranslator } from '../hooks/useTranslator';
import { themedStyles } from '../theme/scheme';
import { Blank } from './Blank';
import { Card } from './Card';
import { Column } from './Layout';
import { RefusalNotice } from './Notice';

type Props = { live: Omit<Live<unknown>, 'data'> };

/** What shows until there is data: skeleton cards, or why none has come. */
export function Waiting({ live: { refusal, retry } }: Props) {
  const t = useTranslator();
  const format = useFormat();
  const styles = useStyles();
  if (refusal?.code === 'offline')
    return (
      <Blank
        icon="cloud-off-outline"
        title={t('common.notSaved.title')}
        help={t('common.notSaved.help')}
      />
    );
  if (refusal) {
    const action = { label: t('common.retry'), onPress: retry };
    return (
      <Blank
        icon="cloud-alert-outline"
        title={t('common.loadFailed')}
        help={format.refusal(refusal)}
        action={action}
      />
    );
  }
  return (
    <Column gap="m" accessible role="progressbar" aria-label={t('common.loading')}>
      {[1, 2, 3].map(card => (
        <Card key={card}>
          {(['55%', '90%', '70%'] as const).map(width => (
            <View key={width} style={[styles.bone, { width }]} />
          ))}
        </Card>
      ))}
    </Column>
  );
}

/** Says that what shows is a saved copy. Being offline has its own banner. */
export function StaleNotice({ live: { refusal, retry } }: Props) {
  return refusal?.code === 'offline' ? null : <RefusalNotice refusal={refusal} onRetry={retry} />;
}

const useStyles = themedStyles(palette => ({
  bone: { height: 14, borderRadius: 7, backgroundColor: palette.border },
}));
