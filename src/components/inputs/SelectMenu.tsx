import { useMemo, useRef, type ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { colors, radii, spacing } from '../../theme';
import { Touchable } from '../buttons/Touchable';
import { AppText } from '../common/AppText';

interface SelectMenuProps {
  /** The accessible name of the button. */
  label: string;
  options: string[];
  value: string | null;
  onChange(option: string): void;
  style?: StyleProp<ViewStyle>;
  /** The content of the button. */
  children: ReactNode;
}

/** A button that opens a list of options over the screen. */
export function SelectMenu({
  label,
  options,
  value,
  onChange,
  style,
  children,
}: SelectMenuProps) {
  const dropdown = useRef<IDropdownRef>(null!);
  const { width, height } = useWindowDimensions();
  const items = useMemo(() => options.map(option => ({ option })), [options]);
  return (
    <View>
      {/* The library's own trigger has no role or pressed state, so it only anchors the list. */}
      <Dropdown
        ref={dropdown}
        mode="modal"
        data={items}
        labelField="option"
        valueField="option"
        value={value}
        placeholder=""
        selectedTextProps={{ 'aria-hidden': true }}
        onChange={item => onChange(item.option)}
        renderRightIcon={() => null}
        renderItem={item => (
          <View accessible role="button" style={styles.option}>
            <AppText variant="strong">{item.option}</AppText>
          </View>
        )}
        flatListProps={{
          role: 'group',
          'aria-label': label,
          initialNumToRender: 30,
        }}
        autoScroll={false}
        activeColor={colors.primarySurface}
        backgroundColor={colors.scrimOverlay}
        style={[StyleSheet.absoluteFill, styles.anchor]}
        containerStyle={[
          styles.list,
          { width: width * 0.8, maxHeight: height * 0.7 },
        ]}
      />
      <Touchable
        aria-label={label}
        onPress={() => dropdown.current.open()}
        style={style}
      >
        {children}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { opacity: 0 },
  list: {
    overflow: 'hidden',
    borderWidth: 0,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  option: { paddingHorizontal: spacing.screen, paddingVertical: 13 },
});
