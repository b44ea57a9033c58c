import { isHiddenFromAccessibility, screen } from "@testing-library/react-native";

import { createRiceServices, launchApp, tapControl } from "@test/app";
import { buildItem, buildRiceItem, seedCustomFood, seedDraft, seedMeal } from "@test/builders";

const CONTROL_ROLES = ["button", "radio", "switch", "textbox", "searchbox"];

/** Returns the role and label of each reachable host element that handles a press or takes text. */
function listControls() {
  return screen.UNSAFE_root.findAll(node => node.type === "TextInput" || (node.type === "View" && node.props.onClick))
    .filter(node => !isHiddenFromAccessibility(node))
    .map(({ type, props }) => ({
      role: props.role ?? props.accessibilityRole ?? (type === "TextInput" ? "textbox" : undefined),
      label: props["aria-label"] ?? props.accessibilityLabel,
    }));
}

function expectLabeledControls() {
  const controls = listControls();
  expect(controls).not.toHaveLength(0);
  expect(controls.filter(({ role, label }) => !CONTROL_ROLES.includes(role) || !label)).toEqual([]);
}

describe("every control has a role and a label", () => {
  it.each([
    ["Home", "/", []],
    ["Log meal", "/log-meal", []],
    ["the discard confirmation", "/log-meal", ["Close"]],
    ["Edit meal", "/log-meal?mealId=saved", []],
    ["Food search", "/log-meal", ["Add from database"]],
    ["the serving picker", "/log-meal", ["Add from database", /^Cooked white rice,/]],
    ["Manual item", "/log-meal", ["Add manually"]],
    ["the camera", "/log-meal", ["Camera"]],
    ["the photo review", "/log-meal", ["Camera", "Take photo"]],
    ["History", "/history", []],
    ["Meal detail", "/meal/saved", []],
    ["the photo viewer", "/photo/saved", []],
    ["How estimates work", "/estimates", []],
    ["Settings", "/settings", []],
    ["Custom foods", "/custom-foods", []],
    ["New custom food", "/custom-food", []],
    ["Disclaimer", "/disclaimer", []],
    ["About", "/about", []],
    ["Delete all data", "/delete-data", []],
    ["Page not found", "/no/such/page", []],
  ])("on %s", async (_screenName, url, controlNames) => {
    const services = createRiceServices();
    seedMeal(services, { mealId: "saved", items: [buildItem(), buildRiceItem()], hasPhoto: true });
    seedCustomFood(services);
    seedDraft(services);

    await launchApp(services, { url });
    for (const name of controlNames) await tapControl(name);

    expectLabeledControls();
  });

  it("on the first-launch disclaimer", async () => {
    await launchApp(createRiceServices(), { acceptsDisclaimer: false });

    expectLabeledControls();
  });
});
