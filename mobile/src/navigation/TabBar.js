import { BlurView } from 'expo-blur';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Tappable, Text } from '../components/ui';
import { TAB_BAR_HEIGHT, useClearance } from '../hooks/useClearance';
import { floating, RADIUS, themed, useScheme } from '../theme';
import { TABS } from './screens';

export function TabBar({ state, navigation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.float, { bottom: useClearance() }]}>
      <BlurView role="tablist" tint={useScheme()} intensity={50} style={styles.bar}>
        <View style={styles.frost} />
        {state.routes.map(({ key, name }, index) => {
          const selected = index === state.index;
          const tone = selected ? 'amberText' : 'soft';
          return (
            <Tappable
              key={key}
              role="tab"
              aria-selected={selected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon name={selected ? TABS[name].icon : `${TABS[name].icon}-outline`} size={23} tone={tone} />
              <Text type="small" tone={tone} lines={1} maxFontSizeMultiplier={1.15}>
                {t(`kit.tabs.${name}`)}
              </Text>
            </Tappable>
          );
        })}
      </BlurView>
    </View>
  );
}

const useStyles = themed((colours) => ({
  float: { position: 'absolute', left: 12, right: 12, borderRadius: RADIUS.large, ...floating(colours) },
  bar: {
    flexDirection: 'row',
    height: TAB_BAR_HEIGHT,
    paddingHorizontal: 4,
    borderRadius: RADIUS.large,
    borderWidth: 1,
    borderColor: colours.edge,
    overflow: 'hidden',
  },
  frost: { position: 'absolute', inset: 0, backgroundColor: colours.frost },
  tab: { flexGrow: 1, minWidth: 52, alignItems: 'center', justifyContent: 'center', gap: 2 },
}));
