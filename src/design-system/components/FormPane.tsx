import { useState, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useIsCramped } from '../themes/useIsCramped';
import { FieldInUse, followFieldInUse } from './fieldInUse';

type Props = {
  header?: ReactNode;
  footer?: ReactNode;
  /** Drawn over the foot of the scrolling part. */
  atFoot?: ReactNode;
  style?: StyleProp<ViewStyle>;
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
};

/**
 * Content that scrolls between a header and a footer, and keeps the field in use whole.
 * Where the keyboard leaves no room for those two, they scroll with it.
 */
export function FormPane({
  header,
  footer,
  atFoot,
  style,
  contentStyle,
  children,
}: Props) {
  const isCramped = useIsCramped();
  const [{ scrollerProps, fields }] = useState(followFieldInUse);
  return (
    <>
      {!isCramped && header}
      <ScrollView
        {...scrollerProps}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        style={style}
        contentContainerStyle={styles.grows}
      >
        {isCramped && header}
        <View style={[styles.grows, contentStyle]}>
          <FieldInUse value={fields}>{children}</FieldInUse>
        </View>
        {isCramped && footer}
      </ScrollView>
      {atFoot ? <View>{atFoot}</View> : null}
      {!isCramped && footer}
    </>
  );
}

const styles = StyleSheet.create({ grows: { flexGrow: 1 } });
