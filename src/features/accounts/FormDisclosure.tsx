import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { spacing } from '../../ui/tokens';

interface FormDisclosureProps {
  title: string;
  isInitiallyOpen: boolean;
  /** Opens the group, so that no error is hidden. */
  hasError: boolean;
  children: ReactNode;
}

/** A collapsible group of optional fields. */
export function FormDisclosure({
  title,
  isInitiallyOpen,
  hasError,
  children,
}: FormDisclosureProps) {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  if (hasError && !isOpen) setIsOpen(true);

  return (
    <>
      <Row
        title={title}
        aria-expanded={isOpen}
        trailing={<Icon icon={isOpen ? ChevronUp : ChevronDown} size={20} color="textSecondary" />}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.header}
      />
      {isOpen && <View style={styles.content}>{children}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 2 },
  content: { gap: 10, marginBottom: spacing.sm },
});
