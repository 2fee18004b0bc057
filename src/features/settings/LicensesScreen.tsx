import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { BackButton } from '../../navigation/BackButton';
import { t } from '../../text/translate';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { ScrollingContent } from '../../ui/ScrollingContent';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import licenses from './licenses.json';

function LicenseRow({ name, license, text }: (typeof licenses)[number]) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        title={name}
        subtitle={license}
        aria-expanded={isOpen}
        trailing={
          text ? (
            <Icon icon={isOpen ? ChevronUp : ChevronDown} size={20} color="textSecondary" />
          ) : null
        }
        onPress={text ? () => setIsOpen(!isOpen) : undefined}
      />
      {isOpen && (
        <Text selectable variant="secondary" color="textSecondary" style={styles.text}>
          {text}
        </Text>
      )}
    </>
  );
}

export function LicensesScreen() {
  return (
    <Screen title={t('settings.licenses')} topBar={<BackButton />}>
      <ScrollingContent>
        <Card>
          {licenses.map((entry) => (
            <LicenseRow key={entry.name} {...entry} />
          ))}
        </Card>
      </ScrollingContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ text: { marginBottom: spacing.lg } });
