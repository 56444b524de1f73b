import { useTranslator } from '../hooks/useTranslator';
import { Row } from './Layout';
import { Pill } from './Pill';

export function PhoneVerifiedMark() {
  const t = useTranslator();
  return (
    <Row>
      <Pill tone="success" label={t('profiles.phoneVerified')} />
    </Row>
  );
}
