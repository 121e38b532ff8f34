import { getDocumentAsync } from 'expo-document-picker';

export async function pickPicture() {
  // With HEIC left out of the list, Safari converts such a photo by itself.
  const { assets } = await getDocumentAsync({ type: ['image/jpeg', 'image/png', 'image/webp'], base64: false });
  return assets?.[0];
}
