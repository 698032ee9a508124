/** Invalid input to the builder. The message is one line that names the file or parameter. */
export class BuildError extends Error {
  override readonly name = 'BuildError';
}
