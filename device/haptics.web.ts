/** A browser can only buzz, which is nothing like a light tap. */
export function lightTap(): void {}
