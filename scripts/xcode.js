const OLDEST = '26.4';

/**
 * @param {string} report what `xcodebuild -version` printed
 * @returns {string | null} why that Xcode cannot build the app
 */
function xcodeProblem(report) {
  const version = /^Xcode ([\d.]+)/m.exec(report)?.[1];
  if (version && version.localeCompare(OLDEST, 'en', { numeric: true }) >= 0) return null;
  return (
    `The iOS app needs a Mac with Xcode ${OLDEST} or later, and ` +
    `${version ? `this is Xcode ${version}` : 'no Xcode was found'}.\n` +
    'Install it, then choose it with: sudo xcode-select --switch /Applications/Xcode.app'
  );
}

module.exports = { xcodeProblem };
