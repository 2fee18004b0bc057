import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import House from 'lucide-react-native/icons/house';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../connection/session-context';
import type { AlarmOverview } from '../../home-assistant/alarm-overview';
import { isHubFailure } from '../../home-assistant/errors';
import { useNavigationState, useNavigator } from '../../navigation/navigator';
import { t } from '../../text/translate';
import { useAnnouncement } from '../../ui/accessibility';
import { Card } from '../../ui/Card';
import { IconBadge } from '../../ui/IconBadge';
import { PillButton } from '../../ui/PillButton';
import { Row } from '../../ui/Row';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { ALARMS_QUERY_KEY, describeHubError } from '../hub';
import { useAlarmOverview } from './alarm-service';
import { AlarmRow } from './AlarmRow';
import { describeTimeZone } from './format-alarm';

function HubFailureCard({ error, onRetry }: { error: Error; onRetry: () => void }) {
  const navigator = useNavigator();
  const { id: accountId } = useSession();
  const needsSignIn = isHubFailure(error, 'credentialRejected');
  const openAccount = () => navigator.openModal({ name: 'editAccount', params: { accountId } });
  const message = describeHubError(error);
  useAnnouncement(message);

  return (
    <Card>
      <View style={styles.failure}>
        <IconBadge icon={House} color="textSecondary" />
        <Text role="alert" variant="secondary" color="textSecondary" style={styles.fill}>
          {message}
        </Text>
        <PillButton
          label={needsSignIn ? t('accounts.banner.signIn') : t('common.retry')}
          aria-label={needsSignIn ? t('hub.link.signInAgain') : t('hub.retry')}
          onPress={needsSignIn ? openAccount : onRetry}
        />
      </View>
    </Card>
  );
}

function AlarmList({
  overview,
  isHubReachable,
}: {
  overview: AlarmOverview;
  isHubReachable: boolean;
}) {
  const navigator = useNavigator();
  const openEditor = () => navigator.openModal({ name: 'alarmEditor', params: {} });
  const alarms = [...overview.alarms].sort((first, second) =>
    (first.time + first.id).localeCompare(second.time + second.id),
  );
  const timeZoneNote = describeTimeZone(overview.timeZone);

  return (
    <View>
      <SectionHeader
        title={t('alarms.title')}
        action={{
          label: t('alarms.add'),
          accessibleName: t('alarms.addAlarm'),
          disabled: !isHubReachable,
          onPress: openEditor,
        }}
        style={styles.header}
      />
      <Card>
        {alarms.length === 0 && (
          <Row
            title={t('alarms.emptyTitle')}
            subtitle={t('alarms.emptyDetail')}
            subtitleLineCount={0}
            leading={<IconBadge icon={AlarmClock} color="accent" />}
            disabled={!isHubReachable}
            onPress={openEditor}
            style={styles.emptyRow}
          />
        )}
        {alarms.map((alarm) => (
          <AlarmRow
            key={alarm.id}
            alarm={alarm}
            playerEntityIds={overview.playerEntityIds}
            isHubReachable={isHubReachable}
          />
        ))}
      </Card>
      {timeZoneNote !== null && alarms.length > 0 && (
        <Text variant="secondary" color="textSecondary" style={styles.note}>
          {timeZoneNote}
        </Text>
      )}
    </View>
  );
}

/** Shows nothing until the hub has said that the user may manage alarms, so it has no skeleton. */
export function AlarmsSection() {
  const { queryClient } = useSession();
  const { data: overview, error, refetch } = useAlarmOverview();
  const isTabActive = useNavigationState((state) => state.activeTab === 'scenes');
  const canManageAlarms = overview?.missingRequirements.length === 0;
  const isFailureRelevant = canManageAlarms || overview === undefined;

  // Other phones and the hub's own interface change alarms too, and no event announces it.
  useEffect(() => {
    const filter = { queryKey: ALARMS_QUERY_KEY, stale: true };
    if (isTabActive) void queryClient.refetchQueries(filter, { cancelRefetch: false });
  }, [isTabActive, queryClient]);

  if (!canManageAlarms && !(error && isFailureRelevant)) return null;
  return (
    <View style={styles.section}>
      {canManageAlarms && <AlarmList overview={overview} isHubReachable={!error} />}
      {error && <HubFailureCard error={error} onRetry={() => void refetch()} />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.md, gap: spacing.md },
  fill: { flex: 1 },
  header: { marginTop: 0, paddingHorizontal: 0 },
  emptyRow: { paddingVertical: spacing.sm },
  note: { marginTop: spacing.sm, marginHorizontal: 2 },
  failure: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
});
