import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';

/** Lets the user choose a photo and crop it. Undefined if they cancel. */
export async function pickPicture(): Promise<{ uri: string; file?: Blob } | undefined> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsEditing: true,
    aspect: [1, 1],
    quality: 0.95,
    // Makes an iPhone hand over a JPEG in place of its HEIC.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return assets?.[0];
}
