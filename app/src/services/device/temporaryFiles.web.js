const liveUrls = new Set();

function release(uri) {
  URL.revokeObjectURL(uri);
  liveUrls.delete(uri);
}

/** An address for the blob, which signing out withdraws. */
export function newObjectUrl(blob) {
  const uri = URL.createObjectURL(blob);
  liveUrls.add(uri);
  return { uri, discard: async () => release(uri) };
}

export const clearTemporaryFiles = async () => liveUrls.forEach(release);
