import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '../../../components/atoms/Badge';
import { Card } from '../../../components/atoms/Card';
import { Row } from '../../../components/atoms/Layout';
import { Text } from '../../../components/atoms/Text';
import { SectionHeading } from '../../../components/molecules/SectionHeading';

export function KeyRules({ rules }: { rules: string[] }) {
  const { t } = useTranslation();
  if (rules.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('setDetail.keyRules')} />
      <Card>
        {rules.map((rule, index) => (
          <Row key={rule} gap="md" style={styles.rule}>
            <Badge tone="accent" label={String(index + 1)} />
            <Text style={styles.text}>{rule}</Text>
          </Row>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ rule: { alignItems: 'flex-start' }, text: { flex: 1 } });
