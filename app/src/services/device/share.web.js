export const copyText = (text) => navigator.clipboard.writeText(text);

export async function shareText(text) {
  if (!navigator.share) return copyText(text).then(() => 'copied');
  try {
    await navigator.share({ text });
    return 'shared';
  } catch (error) {
    if (error.name === 'AbortError') return 'cancelled';
    throw error;
  }
}
