import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render } from "@testing-library/react-native";
import { ImageManipulator } from "expo-image-manipulator";
import { openDatabaseAsync } from "expo-sqlite";

import DatePicker from "../../../src/adapters/device/DatePicker";
import { files as phoneFiles } from "../../../src/adapters/device/files";
import { images } from "../../../src/adapters/device/images";
import { sqlite } from "../../../src/adapters/device/sqlite";
import { createFakeFiles } from "../../fakes/device/fakeFiles";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("@react-native-community/datetimepicker", () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

// The phone's adapter runs on the in-memory native module that expo-file-system ships for Jest.
describe.each([
  ["the phone's files adapter", phoneFiles],
  ["the fake files adapter", createFakeFiles()],
])("%s", (name, files) => {
  const readArray = async (path) => [...(await files.readBytes(path))];
  beforeEach(() => files.writeBytes("test/photos/a.jpg", Uint8Array.of(1, 2)));
  afterEach(() => files.remove("test"));

  it("should append to a file", async () => {
    await files.appendBytes("test/photos/a.jpg", Uint8Array.of(3));

    expect(await readArray("test/photos/a.jpg")).toEqual([1, 2, 3]);
  });

  it("should move a file over an existing one", async () => {
    await files.writeBytes("test/b.jpg", Uint8Array.of(9));

    await files.move("test/b.jpg", "test/photos/a.jpg");

    expect(await readArray("test/photos/a.jpg")).toEqual([9]);
    expect(await files.list("test")).toEqual(["photos"]);
  });

  it("should remove a directory with its content", async () => {
    await files.remove("test");

    expect(await files.exists("test/photos/a.jpg")).toBe(false);
    expect(await files.list("test")).toEqual([]);
  });

  it("should reject reading a missing file", async () => {
    await expect(files.readBytes("test/missing.jpg")).rejects.toThrow();
  });
});

describe("the SQLite adapter", () => {
  let nativeConnection;
  let statement;
  let connection;

  beforeEach(async () => {
    statement = {
      executeAsync: jest.fn(async () => ({ changes: 0, getAllAsync: async () => [{ id: 1 }] })),
      finalizeAsync: jest.fn(async () => {}),
    };
    nativeConnection = { execAsync: jest.fn(), prepareAsync: jest.fn(async () => statement) };
    openDatabaseAsync.mockResolvedValue(nativeConnection);
    connection = await sqlite.openConnection("kalaf.db");
  });

  it("should open a connection of its own with durable commits", () => {
    expect(openDatabaseAsync).toHaveBeenLastCalledWith("kalaf.db", { useNewConnection: true });
    expect(nativeConnection.execAsync).toHaveBeenCalledWith(
      "PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL",
    );
  });

  it("should set the busy timeout before the first statement that needs a lock", () => {
    expect(nativeConnection.execAsync).toHaveBeenNthCalledWith(1, "PRAGMA busy_timeout = 5000");
  });

  it("should prepare a repeated statement once", async () => {
    await connection.getAllAsync("SELECT ? id", [1]);

    expect(await connection.getAllAsync("SELECT ? id", [1])).toEqual([{ id: 1 }]);
    expect(nativeConnection.prepareAsync).toHaveBeenCalledTimes(1);
  });

  it("should not share a statement between overlapping calls", async () => {
    await connection.getAllAsync("SELECT 1");

    await Promise.all([connection.getAllAsync("SELECT 1"), connection.getAllAsync("SELECT 1")]);

    expect(nativeConnection.prepareAsync).toHaveBeenCalledTimes(2);
  });

  it("should keep at most 200 statements", async () => {
    for (let index = 0; index < 203; index += 1) await connection.getAllAsync(`SELECT ${index}`);

    expect(statement.finalizeAsync).toHaveBeenCalledTimes(3);
  });

  it("should free a failed statement and report its first error", async () => {
    statement.executeAsync.mockRejectedValue(new Error("FOREIGN KEY constraint failed"));
    statement.finalizeAsync.mockRejectedValue(new Error("Error finalizing statement"));

    await expect(connection.runAsync("DELETE FROM stores")).rejects.toThrow("FOREIGN KEY");
    expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
  });
});

describe("images.shrink", () => {
  it.each([
    [4000, 3000, [[{ width: 1280 }]]],
    [3000, 4000, [[{ height: 1280 }]]],
    [1280, 960, []],
  ])("should limit only the long edge of %i × %i", async (width, height, expectedResizeCalls) => {
    const image = { saveAsync: jest.fn(), release: jest.fn() };
    const manipulation = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
    ImageManipulator.manipulate.mockReturnValue(manipulation);

    await images.shrink({ uri: "file:///photo.jpg", width, height }, 1280);

    expect(manipulation.resize.mock.calls).toEqual(expectedResizeCalls);
  });
});

describe("the Android date picker", () => {
  beforeEach(() => DateTimePickerAndroid.open.mockClear());

  it("should return the calendar day that was picked", () => {
    const onSelect = jest.fn();
    render(<DatePicker date="2027-01-07" onSelect={onSelect} />);
    const { value, onValueChange } = DateTimePickerAndroid.open.mock.lastCall[0];

    onValueChange({}, new Date(2027, 0, 9, 23, 30));

    expect(value).toEqual(new Date(2027, 0, 7));
    expect(onSelect).toHaveBeenCalledWith("2027-01-09");
  });

  it("should not reopen when its parent renders again", () => {
    const { rerender } = render(<DatePicker date="2027-01-07" onSelect={jest.fn()} />);

    rerender(<DatePicker date="2027-01-07" onSelect={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});
