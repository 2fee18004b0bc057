import Scale from 'lucide-react-native/icons/scale';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../connection/session-context';
import { BackButton } from '../../navigation/BackButton';
import { useNavigator } from '../../navigation/navigator';
import { APP_VERSION } from '../../platform/app-version';
import { t } from '../../text/translate';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { ScrollingContent } from '../../ui/ScrollingContent';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';
import { useHasLargeText } from '../../ui/text-system';
import { spacing } from '../../ui/tokens';
import { useAccountState } from '../accounts';
import { LinkRow } from './LinkRow';

const PRIVACY_TOPICS = ['connections', 'secrets', 'crashReports'] as const;

function VersionRow({ title, version }: { title: string; version: string }) {
  if (useHasLargeText()) return <Row title={title} subtitle={version} />;
  return <Row title={title} trailing={<Text color="textSecondary">{version}</Text>} />;
}

export function AboutScreen() {
  const navigator = useNavigator();
  const { id: accountId } = useSession();
  const serverVersion = useAccountState(
    ({ accounts }) => accounts.find(({ id }) => id === accountId)?.serverVersion,
  );

  return (
    <Screen title={t('settings.about.title')} topBar={<BackButton />}>
      <ScrollingContent>
        <Card>
          <VersionRow title={t('settings.about.appName')} version={APP_VERSION} />
          {serverVersion !== undefined && (
            <VersionRow title={t('settings.about.serverName')} version={serverVersion} />
          )}
        </Card>

        <SectionLabel>{t('settings.about.privacy')}</SectionLabel>
        <Card>
          {PRIVACY_TOPICS.map((topic) => (
            <View key={topic} accessible style={styles.topic}>
              <Text variant="row">{t(`settings.privacy.${topic}.title`)}</Text>
              <Text variant="secondary" color="textSecondary">
                {t(`settings.privacy.${topic}.detail`)}
              </Text>
            </View>
          ))}
        </Card>

        <SectionLabel>{t('settings.about.legal')}</SectionLabel>
        <Card>
          <LinkRow
            icon={Scale}
            title={t('settings.licenses')}
            onPress={() => navigator.pushScreen({ name: 'licenses', params: {} })}
          />
        </Card>
        <Text variant="secondary" color="textSecondary" style={styles.note}>
          {t('settings.about.independence')}
        </Text>
      </ScrollingContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  topic: { paddingVertical: spacing.md, gap: 2 },
  note: { marginTop: spacing.md, marginHorizontal: 2 },
});
