import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useOperatorLinks } from '../account/links';

export function Agreement() {
  const { t } = useTranslation();
  const links = useOperatorLinks();
  return (
    <Column gap="none">
      <Text size="small" colour="quiet" centred>
        {t('auth.agreement')}
      </Text>
      <Row wrap gap="none">
        <Button compact kind="plain" label={t('settings.terms')} onPress={links.openTerms} />
        <Button compact kind="plain" label={t('settings.privacy')} onPress={links.openPrivacy} />
      </Row>
    </Column>
  );
}
