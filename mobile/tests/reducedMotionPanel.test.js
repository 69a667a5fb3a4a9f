import { DrawerProgressContext } from "@react-navigation/drawer";
import { render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { makeMutable } from "react-native-reanimated";

import ReducedMotionPanel from "../src/navigation/ReducedMotionPanel";

function renderPanel(progress) {
  render(
    <DrawerProgressContext value={makeMutable(progress)}>
      <ReducedMotionPanel>
        <Text>Menu</Text>
      </ReducedMotionPanel>
    </DrawerProgressContext>,
  );
}

test("the menu is hidden while the drawer slides", () => {
  renderPanel(0.5);

  expect(screen.getByText("Menu")).not.toBeVisible();
});

test("the menu is visible once the drawer is open", () => {
  renderPanel(1);

  expect(screen.getByText("Menu")).toBeVisible();
});
