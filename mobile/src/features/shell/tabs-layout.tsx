import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { useSession } from "../../account/session-context";
import { Placement } from "../../ui/screen";
import {
  destinationsOf,
  MORE,
  TAB_CANDIDATES,
  type Destination,
} from "./destinations";
import { TabBar } from "./tab-bar";

const IN_THE_BAR = { hasBack: false, aboveTabBar: true };
const OPENED_FROM_MORE = { hasBack: true, aboveTabBar: true };

function routeNameOf({ path }: Destination): string {
  return path === "/" ? "index" : path.slice(1);
}

export function TabsLayout(): ReactNode {
  const { tabs } = destinationsOf(useSession().member);

  function tabOf(routeName: string | undefined): Destination | undefined {
    return tabs.find((tab) => routeNameOf(tab) === routeName);
  }

  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <Placement value={tabOf(route.name) ? IN_THE_BAR : OPENED_FROM_MORE}>
          {children}
        </Placement>
      )}
      tabBar={({ state }) => (
        <TabBar
          tabs={tabs}
          current={tabOf(state.routes[state.index]?.name) ?? MORE}
        />
      )}
    >
      {[...TAB_CANDIDATES, MORE].map((tab) => (
        <Tabs.Screen key={tab.path} name={routeNameOf(tab)} />
      ))}
    </Tabs>
  );
}
