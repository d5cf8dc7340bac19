import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useBreakpoint } from '@/hooks/useBreakpoint';
import { sizes } from '@/themes';

import { ListRow, type ListRowProps } from '../ListRow';
import { DialogHeading, type DialogHeadingProps } from './DialogHeading';

export interface MenuOption<Value> extends Pick<
  ListRowProps,
  'title' | 'caption' | 'icon' | 'isDestructive' | 'isChecked' | 'disabled'
> {
  value: Value;
}

export interface Menu<Value> extends DialogHeadingProps {
  options: MenuOption<Value>[];
}

interface MenuDialogProps<Value> {
  menu: Menu<Value>;
  onChoose: (value: Value) => void;
}

export function MenuDialog<Value>({ menu, onChoose }: MenuDialogProps<Value>): ReactNode {
  const rowStyle = useBreakpoint().isShort && styles.shortRow;
  return (
    <>
      <DialogHeading title={menu.title} message={menu.message} />
      {menu.options.map(({ value, ...rowProps }, index) => (
        <ListRow key={index} onPress={() => onChoose(value)} style={rowStyle} {...rowProps} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  shortRow: { minHeight: sizes.touchTarget, paddingVertical: 2 },
});
