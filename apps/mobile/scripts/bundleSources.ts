/** The project's own files under dev/, test/ or e2e/. Paths are relative to the repository. */
export function findForbiddenSources(sources: string[]): string[] {
  return sources.filter(
    (source) => !source.includes('node_modules/') && /(^|\/)(dev|test|e2e)\//.test(source),
  );
}
