import Volume1 from 'lucide-react-native/icons/volume-1';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { t } from '../../text/translate';
import { IconButton } from '../../ui/IconButton';
import { Slider } from '../../ui/Slider';
import { spacing } from '../../ui/tokens';
import { VolumeValue } from './VolumeValue';

interface VolumeControlProps {
  /** The speaker or group that the accessible names mention. */
  name?: string;
  volume: number;
  /** Null when there is no mute control. */
  isMuted?: boolean | null;
  disabled?: boolean;
  onChangeVolume: (volume: number) => void;
  /** Omit for a control without a mute button. */
  onChangeMuted?: (isMuted: boolean) => void;
  style?: StyleProp<ViewStyle>;
}

function getMuteLabel(name: string | undefined, isMuted: boolean): string {
  const action = isMuted ? 'unmute' : 'mute';
  return name === undefined ? t(`volume.${action}`) : t(`volume.${action}Speaker`, { name });
}

/** A mute button, a slider and the volume as a number. It sends no command. */
export function VolumeControl({
  name,
  volume,
  isMuted = null,
  disabled,
  onChangeVolume,
  onChangeMuted,
  style,
}: VolumeControlProps) {
  return (
    <View style={[styles.row, style]}>
      {onChangeMuted && isMuted !== null && (
        <IconButton
          icon={isMuted ? VolumeX : Volume1}
          label={getMuteLabel(name, isMuted)}
          iconSize={19}
          color={isMuted ? 'accent' : 'textSecondary'}
          disabled={disabled}
          onPress={() => onChangeMuted(!isMuted)}
          style={styles.muteButton}
        />
      )}
      <Slider
        label={name === undefined ? t('volume.volume') : t('volume.volumeOf', { name })}
        value={volume}
        color={isMuted ? 'textSecondary' : 'textPrimary'}
        disabled={disabled}
        onChange={onChangeVolume}
        style={styles.slider}
      />
      <VolumeValue volume={volume} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  // The negative margin aligns the icon, not its touch target, with the content above.
  muteButton: { marginLeft: -spacing.md },
  slider: { flex: 1 },
});
