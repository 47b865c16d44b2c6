import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/atoms/Card';
import { Icon } from '../../../components/atoms/Icon';
import { Row } from '../../../components/atoms/Layout';
import { Text } from '../../../components/atoms/Text';

const BENEFITS = [
  { key: 'merge', icon: CloudUpload },
  { key: 'devices', icon: MonitorSmartphone },
  { key: 'privacy', icon: ShieldCheck },
] as const;

export function SignInBenefits() {
  const { t } = useTranslation();
  return (
    <Card>
      {BENEFITS.map(({ key, icon }) => (
        <Row key={key} gap="md">
          <Icon icon={icon} color="accentText" />
          <Text style={styles.label}>{t(`signIn.benefits.${key}`)}</Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
