import { z } from "zod";

import { createMemoryStorage } from "@test/fakes/memoryStorage";

import { createRecordStore, hasNewerSchema } from "../recordStore";

const counterSchema = z.object({ count: z.number() });

function createTestContext(initialValues = {}) {
  const storage = createMemoryStorage(initialValues);
  return { storage, records: createRecordStore(storage) };
}

describe("record store", () => {
  it("reads a written record", () => {
    const { records } = createTestContext();

    records.write("counter", { count: 1 });

    expect(records.read("counter", counterSchema)).toEqual({ status: "found", value: { count: 1 } });
  });

  it("reports a removed record as missing", () => {
    const { records } = createTestContext({ counter: '{"count":1}' });

    records.remove("counter");

    expect(records.read("counter", counterSchema)).toEqual({ status: "missing" });
  });

  it.each(["", '{"count":', "null", '{"count":"1"}'])("reports %j as unreadable without changing it", text => {
    const { records } = createTestContext({ counter: text });

    expect(records.read("counter", counterSchema)).toEqual({ status: "unreadable" });
    expect(records.readText("counter")).toBe(text);
  });

  it("lists the ids under a prefix", () => {
    const { records } = createTestContext({ "meal:a": "1", "meal:b": "2", mealDraft: "3" });

    expect(records.listIds("meal:")).toEqual(["a", "b"]);
  });

  it("stores the schema version with the first record", () => {
    const { storage, records } = createTestContext();

    records.write("counter", { count: 1 });

    expect(storage.getString("schemaVersion")).toBe("1");
  });

  it.each(["write", "remove"])("refuses to %s a record of a newer schema", method => {
    const { storage, records } = createTestContext({ schemaVersion: "2", counter: "[1]" });

    expect(() => records[method]("counter", { count: 2 })).toThrow("read-only");
    expect(storage.getString("counter")).toBe("[1]");
  });
});

describe("hasNewerSchema", () => {
  it.each([
    [{}, false],
    [{ schemaVersion: "1" }, false],
    [{ schemaVersion: "#" }, false],
    [{ schemaVersion: "2" }, true],
    [{ schemaVersion: "10" }, true],
  ])("for %j is %s", (values, expected) => {
    expect(hasNewerSchema(createMemoryStorage(values))).toBe(expected);
  });
});
