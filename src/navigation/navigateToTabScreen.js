/** Opens a screen inside a tab from anywhere, keeping the tab's first screen beneath it for Back. */
export function navigateToTabScreen(navigation, tabName, screenName, params) {
  navigation.navigate(
    'Tabs',
    {
      screen: tabName,
      params: { screen: screenName, params, initial: false, pop: true },
    },
    { pop: true },
  );
}
