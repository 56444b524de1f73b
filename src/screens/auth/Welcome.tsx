import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconDisc } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Pennants } from '../../components/Pennants';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useScaledHeight } from '../../hooks/useScaledHeight';
import type { ScreenProps } from '../../navigation/params';
import { LanguageChips } from '../account/LanguageChips';

const STEPS = [
  { step: 'post', icon: 'calendar-star', tone: 'primary' },
  { step: 'compare', icon: 'scale-balance', tone: 'secondary' },
  { step: 'book', icon: 'check-decagram-outline', tone: 'warning' },
] as const;

const MIN_HEIGHT_FOR_LARGE_MARK = 700;

export function Welcome({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const markWidth = useScaledHeight() >= MIN_HEIGHT_FOR_LARGE_MARK ? 240 : 148;
  return (
    <Screen
      footer={
        <>
          <Button label={t('auth.createAccount')} onPress={() => navigation.navigate('SignUp')} />
          <Button
            kind="outlined"
            label={t('auth.signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
        </>
      }
    >
      <Row style={styles.languages}>
        <LanguageChips />
      </Row>
      <Column centred gap="m" style={styles.hero}>
        <Pennants width={markWidth} />
        <Text role="heading" size="display">
          {t('common.appName')}
        </Text>
        <Text size="heading" weight="regular" colour="quiet" centred>
          {t('auth.promise')}
        </Text>
      </Column>
      <Card>
        {STEPS.map(({ step, icon, tone }) => (
          <Row key={step} gap="m">
            <IconDisc name={icon} tone={tone} />
            <Text size="small" weight="medium" fill>
              {t(`auth.steps.${step}`)}
            </Text>
          </Row>
        ))}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  languages: { justifyContent: 'flex-end' },
  hero: { flexGrow: 1, justifyContent: 'center' },
});
