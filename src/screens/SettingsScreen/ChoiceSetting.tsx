import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDialogs } from '@/components/dialogs/DialogProvider';
import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { sizes, spacing } from '@/themes';

import { OptionTile } from './OptionTile';
import { RowChevron } from './RowChevron';

interface ChoiceSettingProps<Value> {
  title: string;
  icon: IconName;
  options: { value: Value; title: string; caption?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Shows its options as tiles in a wide window. Otherwise it is a row that opens them in a dialog. */
export function ChoiceSetting<Value>({
  title,
  icon,
  options,
  value,
  onChange,
}: ChoiceSettingProps<Value>): ReactNode {
  const { isWide, hasLargeText } = useBreakpoint();
  const dialogs = useDialogs();

  async function chooseOption(): Promise<void> {
    // The menu returns the whole option, because `undefined` is a valid `Value`.
    const chosenOption = await dialogs.choose({
      title,
      options: options.map(option => ({
        ...option,
        value: option,
        isChecked: option.value === value,
      })),
    });
    if (chosenOption) {
      onChange(chosenOption.value);
    }
  }

  if (!isWide || hasLargeText) {
    return (
      <ListRow
        icon={icon}
        title={title}
        caption={options.find(option => option.value === value)?.title}
        trailing={<RowChevron />}
        onPress={chooseOption}
      />
    );
  }
  return (
    <View role="radiogroup" aria-label={title} style={styles.group}>
      <SectionLabel title={title} />
      <View style={styles.tiles}>
        {options.map(option => (
          <OptionTile
            key={option.title}
            title={option.title}
            caption={option.caption}
            isChecked={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { paddingBottom: spacing.lg },
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: sizes.gutter,
  },
});
