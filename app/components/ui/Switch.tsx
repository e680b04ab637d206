import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '@/theme';
import { tick } from './motion';
import { Row, type RowProps } from './Row';
import { Touchable } from './Touchable';

interface Toggle {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

function toggling({ value, onChange, disabled }: Toggle) {
  const onPress = (): void => {
    tick();
    onChange(!value);
  };
  return { role: 'switch', 'aria-checked': value, disabled, onPress } as const;
}

function Track({ on }: { on: boolean }): ReactElement {
  return (
    <View style={[styles.track, on && styles.trackOn]}>
      <View style={[styles.thumb, on && styles.thumbOn]} />
    </View>
  );
}

export function Switch({ label, ...toggle }: Toggle & { label: string }): ReactElement {
  return (
    <Touchable label={label} style={styles.target} {...toggling(toggle)}>
      <Track on={toggle.value} />
    </Touchable>
  );
}

/** A row that is a switch from edge to edge. */
export function SwitchRow({ value, onChange, disabled, ...row }: Toggle & RowProps): ReactElement {
  return (
    <Row
      label={row.title}
      trailing={<Track on={value} />}
      {...row}
      {...toggling({ value, onChange, disabled })}
    />
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', borderRadius: radius.pill },
  track: {
    width: 48,
    padding: 3,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
  },
  trackOn: { backgroundColor: colors.gold, borderColor: colors.gold, alignItems: 'flex-end' },
  thumb: { width: 20, height: 20, borderRadius: radius.pill, backgroundColor: colors.muted },
  thumbOn: { backgroundColor: colors.onGold },
});
