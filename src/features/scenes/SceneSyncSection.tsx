import Check from 'lucide-react-native/icons/check';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Server from 'lucide-react-native/icons/server';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useSession } from '../../connection/session-context';
import { t } from '../../text/translate';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { IconBadge } from '../../ui/IconBadge';
import { InlineError } from '../../ui/InlineError';
import { PillButton } from '../../ui/PillButton';
import { usePlatform } from '../../ui/platform-context';
import { Row } from '../../ui/Row';
import { SectionLabel } from '../../ui/SectionLabel';
import { spacing } from '../../ui/tokens';
import { useSaveSetting } from '../settings';
import { useSceneService } from './scene-service';
import { SYNC_TARGETS } from './scene-sync';

const ICONS = { off: CloudOff, icloud: Cloud, server: Server };

/** The section of Settings that chooses where scenes are synchronized. */
export function SceneSyncSection() {
  const { isDemo } = useSession();
  const { cloudStore } = usePlatform();
  const { sync } = useSceneService();
  const selectedTarget = useStore(sync.target);
  const problem = useStore(sync.status, (state) => state.problem);
  const saveTarget = useSaveSetting(sync.target);
  if (isDemo) return null;

  return (
    <>
      <SectionLabel>{t('scenes.sync.title')}</SectionLabel>
      <Card>
        {SYNC_TARGETS.filter((target) => target !== 'icloud' || cloudStore).map((target) => (
          <Row
            key={target}
            role="radio"
            aria-checked={target === selectedTarget}
            title={t(`scenes.sync.${target}`)}
            subtitle={t(`scenes.sync.${target}Detail`)}
            subtitleLineCount={0}
            leading={<IconBadge icon={ICONS[target]} />}
            trailing={target === selectedTarget && <Icon icon={Check} color="accent" />}
            onPress={() => saveTarget(target)}
          />
        ))}
        {problem !== null && (
          <View style={styles.problem}>
            <View style={styles.message}>
              <InlineError message={t('scenes.sync.failed')} hint={problem} />
            </View>
            <PillButton label={t('common.retry')} onPress={sync.requestSync} />
          </View>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  problem: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  message: { flex: 1 },
});
