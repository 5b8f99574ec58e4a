import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme';
import { Icon, shared, Tappable, Words, type IconName } from '../basics';

interface MenuRowProps {
  icon: IconName;
  label: string;
  detail?: string;
  danger?: boolean;
  disabled?: boolean;
  /** With this the whole row is a button; without it, `children` holds the row's control. */
  onPress?: () => void;
  children?: ReactNode;
}

/** One row of a settings group or a menu. */
export function MenuRow({
  icon,
  label,
  detail,
  danger,
  disabled,
  onPress,
  children,
}: MenuRowProps): ReactElement {
  const content = (
    <>
      <Icon name={icon} colour={danger ? 'red' : 'blueMark'} size={22} />
      <View style={shared.fill}>
        <Words colour={danger ? 'red' : 'text'}>{label}</Words>
        {!!detail && (
          <Words type="supporting" colour="supporting">
            {detail}
          </Words>
        )}
      </View>
      {children}
    </>
  );
  if (!onPress) return <View style={[shared.row, styles.row]}>{content}</View>;
  return (
    <Tappable onPress={onPress} disabled={disabled} style={[shared.row, styles.row]}>
      {content}
      <Icon name="chevron-forward" colour="supporting" size={18} />
    </Tappable>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACE.l } });
