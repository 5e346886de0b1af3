const FILES = import.meta.glob<string>('../../assets/fonts/*.ttf', {
  eager: true,
  query: '?url',
  import: 'default',
});

/** The app's fonts under the names that iOS gives them. `sourceOf` can inline a file. */
export async function fontFaces(
  sourceOf = async (url: string) => url,
): Promise<string> {
  const faces = Object.entries(FILES).map(async ([path, url]) => {
    const family = /([^/]+)\.ttf$/.exec(path)![1];
    return `@font-face {font-family: '${family}'; src: url(${await sourceOf(url)});}`;
  });
  return (await Promise.all(faces)).join('\n');
}
