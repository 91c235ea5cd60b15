import system from "expo-image-picker/src/ExponentImagePicker";
import { pickPhoto } from "./photo-picker";

// The library's own JavaScript runs, and checks the options. Only the system's picker is replaced.
const pick = (result) => {
  system.launchImageLibraryAsync = jest.fn(async () => result);
  return pickPhoto();
};

test("a photo is cropped square by the system, and keeps its type", async () => {
  const photo = { uri: "file:///cache/ImagePicker/1.png", type: "image", mimeType: "image/png" };
  expect(await pick({ canceled: false, assets: [photo] })).toMatchObject({
    uri: photo.uri,
    type: "image/png",
  });
  expect(system.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mediaTypes: ["images"], allowsEditing: true, aspect: [1, 1] }),
  );
});

test("a photo of a type that the phone can't name goes as a JPEG", async () => {
  const photo = { uri: "file:///cache/ImagePicker/2", type: "image", mimeType: null };
  expect(await pick({ canceled: false, assets: [photo] })).toMatchObject({ type: "image/jpeg" });
});

test("backing out of the picker gives no photo", async () => {
  expect(await pick({ canceled: true, assets: null })).toBeNull();
});
