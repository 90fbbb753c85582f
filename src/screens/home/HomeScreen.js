import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import InlineGroup from '../../components/InlineGroup';
import ScreenFrame from '../../components/ScreenFrame';
import Section from '../../components/Section';
import { SPACE } from '../../constants/layout';
import { TOOL_GROUPS } from '../../constants/tools';
import ToolTile from './ToolTile';

export default function HomeScreen({ navigation }) {
  const insets = useSafeAreaInsets();
  return (
    <ScreenFrame style={{ marginTop: insets.top }}>
      <InlineGroup style={styles.titleRow}>
        <AppText variant="pageTitle" role="heading" style={styles.title}>
          Fretwren
        </AppText>
        <IconButton
          icon="settings-outline"
          color="secondary"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </InlineGroup>
      <ScrollView contentContainerStyle={styles.content}>
        {TOOL_GROUPS.map(({ title, tools }) => (
          <Section key={title} title={title}>
            <View style={styles.grid}>
              {tools.map((tool, index) => (
                <ToolTile
                  key={tool.route}
                  tool={tool}
                  isWide={index === 0 && tools.length % 2 === 1}
                  onPress={() => navigation.navigate(tool.route)}
                />
              ))}
            </View>
          </Section>
        ))}
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  titleRow: { paddingLeft: SPACE.md, paddingRight: SPACE.sm, paddingVertical: SPACE.sm },
  title: { flex: 1 },
  content: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.lg, gap: SPACE.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
});
