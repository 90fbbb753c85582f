import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';

import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import { SPACE } from '../constants/layout';
import { useStyles } from '../hooks/useStyles';
import { useWindowLayout } from '../hooks/useWindowLayout';

const BottomTabs = createBottomTabNavigator();

// Six labels fit a window 360 points wide only up to this text scale.
const MAX_LABEL_SCALE = 1.15;

/** Unlike the default bar, this one sizes each tab to its label, so no label is truncated. */
function ContentSizedTabBar({ tabs, state, navigation, insets }) {
  const styles = useStyles(createStyles);
  const { isLandscape } = useWindowLayout();
  const padding = { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <View role="tablist" style={[styles.bar, padding]}>
      {tabs.map(({ name, title, icon }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            label={title}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, isLandscape && styles.landscapeTab]}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size="tab" color={color} />
            <AppText variant="tabLabel" color={color} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
              {title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

/** The bottom tabs of a tool. Each tab is `{ name, title, icon, getComponent }`; `icon` is the filled variant. */
export default function ToolTabs({ tabs }) {
  return (
    <BottomTabs.Navigator
      backBehavior="none"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <ContentSizedTabBar tabs={tabs} {...props} />}
    >
      {tabs.map(({ name, getComponent }) => (
        <BottomTabs.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </BottomTabs.Navigator>
  );
}

const createStyles = (colors) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: 7 },
  landscapeTab: { minHeight: 36, paddingVertical: 0, flexDirection: 'row', gap: SPACE.xs },
});
