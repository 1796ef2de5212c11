/** Returns the paths, relative to the repository or a workspace, that are in `dev/` or `test/`. */
export function findDevelopmentSources(sourcePaths: string[]): string[] {
  return sourcePaths.filter((sourcePath) => /^(\.\.)?\/?(dev|test)\//.test(sourcePath));
}
