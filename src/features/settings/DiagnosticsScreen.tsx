import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSession } from '../../connection/session-context';
import { BackButton } from '../../navigation/BackButton';
import { t } from '../../text/translate';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { usePlatform } from '../../ui/platform-context';
import { Screen } from '../../ui/Screen';
import { ScrollingContent } from '../../ui/ScrollingContent';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useAccounts } from '../accounts';
import { createDiagnosticsReport } from './diagnostics-report';

export function DiagnosticsScreen() {
  const session = useSession();
  const accounts = useAccounts();
  const platform = usePlatform();
  // What is shared is exactly what the user has read.
  const [report] = useState(() => createDiagnosticsReport(session, accounts, platform));

  function shareReport() {
    platform
      .shareText(report)
      .catch(() => session.toasts.showToast({ title: t('settings.diagnostics.shareFailed') }));
  }

  return (
    <Screen title={t('settings.diagnostics.title')} topBar={<BackButton />}>
      <ScrollingContent>
        <Text color="textSecondary">{t('settings.diagnostics.message')}</Text>
        <Button
          icon={Share}
          label={t('settings.diagnostics.share')}
          onPress={shareReport}
          style={styles.button}
        />
        <Card>
          <Text selectable isTabular variant="secondary" style={styles.report}>
            {report}
          </Text>
        </Card>
      </ScrollingContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: { marginVertical: spacing.lg },
  report: { paddingVertical: spacing.lg, lineHeight: 21 },
});
