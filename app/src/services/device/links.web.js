/** A browser never says whether another program took the link. The tab stays, since it holds the session. */
export async function openLink(url) {
  const link = Object.assign(document.createElement('a'), { href: url, target: url.startsWith('https:') ? '_blank' : '', rel: 'noreferrer' });
  link.click();
  return true;
}
