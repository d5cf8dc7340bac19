import { type ComponentType, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { SelectableRow } from '@/components/SelectableRow';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { DetailHeader } from '@/layouts/DetailHeader';
import { useListPadding } from '@/layouts/Screen';
import { SplitView } from '@/layouts/SplitView';
import { TabHeader } from '@/layouts/TabHeader';
import { colors, sizes, spacing } from '@/themes';

import { AboutSection } from './AboutSection';
import { GuideAndLogSection } from './GuideAndLogSection';
import { MediaCentresSection } from './MediaCentresSection';
import { PlaybackSection } from './PlaybackSection';
import { ServersSection } from './ServersSection';

const SECTIONS = [
  { name: 'playback', icon: 'circle-play', Content: PlaybackSection },
  { name: 'mediaCentres', icon: 'monitor-play', Content: MediaCentresSection },
  { name: 'guideAndLog', icon: 'sliders-horizontal', Content: GuideAndLogSection },
  { name: 'servers', icon: 'server', Content: ServersSection },
  { name: 'about', icon: 'info', Content: AboutSection },
] as const satisfies { name: string; icon: IconName; Content: ComponentType }[];

type Section = (typeof SECTIONS)[number];

/** A menu beside one section in a wide window, otherwise every section on one page. */
export function SettingsScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const { isCompact, isWide } = useBreakpoint();
  const listPadding = useListPadding();
  const [selectedSection, setSelectedSection] = useState<Section>(SECTIONS[0]);

  return (
    <SplitView detail={<SectionPane key={selectedSection.name} section={selectedSection} />}>
      {isCompact ? <DetailHeader title={t('title')} /> : <TabHeader title={t('title')} />}
      <ScrollView contentContainerStyle={listPadding}>
        {SECTIONS.map((section, index) =>
          isWide ? (
            <SelectableRow key={section.name} isSelected={section === selectedSection}>
              <ListRow
                icon={section.icon}
                title={t(`${section.name}.title`)}
                caption={t(`${section.name}.summary`)}
                aria-selected={section === selectedSection}
                onPress={() => setSelectedSection(section)}
                style={styles.menuRow}
              />
            </SelectableRow>
          ) : (
            <View key={section.name} style={index > 0 && styles.dividedSection}>
              <SectionLabel title={t(`${section.name}.title`)} />
              <section.Content />
            </View>
          ),
        )}
      </ScrollView>
    </SplitView>
  );
}

function SectionPane({ section }: { section: Section }): ReactNode {
  const { t } = useTranslation('settings');
  const listPadding = useListPadding();
  return (
    <ScrollView contentContainerStyle={[styles.pane, listPadding]}>
      <AppText role="heading" variant="title" style={styles.paneTitle}>
        {t(`${section.name}.title`)}
      </AppText>
      <section.Content />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  menuRow: { flex: 1, minHeight: 68 },
  dividedSection: { marginTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.divider },
  pane: { maxWidth: sizes.contentWidth, paddingHorizontal: spacing.lg },
  paneTitle: {
    paddingHorizontal: sizes.gutter,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.md,
  },
});
