import Share from 'react-native-share';

type SharedFile = {
  /** In the cache directory, with an ASCII name. */
  path: string;
  /** Its MIME type. */
  type: string;
};

/** Opens the share sheet. False if it is closed without sharing. */
export async function shareFile({ path, type }: SharedFile): Promise<boolean> {
  const { success } = await Share.open({
    // Android shares a bare path as text.
    url: `file://${path}`,
    type,
    failOnCancel: false,
  });
  return success;
}
