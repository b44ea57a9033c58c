import { formatAmount, formatLoad } from "../formatNumber";

describe("formatAmount", () => {
  it.each([
    [0, "0"],
    [70, "70"],
    [0.1 + 0.2, "0.3"],
    [28.35, "28.35"],
    [1046, "1,046"],
  ])("formats %d as %j", (value, expected) => {
    expect(formatAmount(value)).toBe(expected);
  });
});

describe("formatLoad", () => {
  it.each([
    [0, "0.0"],
    [22, "22.0"],
    [8.45, "8.5"],
    [19.95, "20.0"],
  ])("formats %d as %j", (value, expected) => {
    expect(formatLoad(value)).toBe(expected);
  });
});
