import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import { ALARM_REQUIREMENTS, type AlarmRequirement } from '../../home-assistant/alarm-overview';
import { t } from '../../text/translate';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useFontScale } from '../../ui/text-system';
import { spacing } from '../../ui/tokens';

export type Requirement = AlarmRequirement | 'players';

function RequirementRow({ requirement, isMet }: { requirement: Requirement; isMet: boolean }) {
  const fontScale = useFontScale();
  const name = t(`hub.requirements.${requirement}.name`);
  const advice = t(`hub.requirements.${requirement}.advice`);
  const label = isMet
    ? t('hub.requirements.met', { name })
    : t('hub.requirements.missing', { name, advice });

  return (
    <View accessible aria-label={label} style={styles.row}>
      <Icon
        icon={isMet ? CircleCheck : CircleAlert}
        size={20 * fontScale}
        color={isMet ? 'textSecondary' : 'danger'}
      />
      <View style={styles.text}>
        <Text variant="row">{name}</Text>
        {!isMet && (
          <Text variant="secondary" color="textSecondary">
            {advice}
          </Text>
        )}
      </View>
    </View>
  );
}

/** A checklist of what alarms need, with advice on each missing part. */
export function AlarmRequirements({ missingRequirements }: { missingRequirements: Requirement[] }) {
  const requirements = [...ALARM_REQUIREMENTS, 'players' as const].filter(
    (requirement) => requirement !== 'version' || missingRequirements.includes(requirement),
  );
  return (
    <View style={styles.list}>
      <Text variant="secondary" color="textSecondary">
        {missingRequirements.length === 0 ? t('hub.link.ready') : t('hub.link.incomplete')}
      </Text>
      {requirements.map((requirement) => (
        <RequirementRow
          key={requirement}
          requirement={requirement}
          isMet={!missingRequirements.includes(requirement)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
