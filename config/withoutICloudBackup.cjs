const { withAppDelegate } = require('expo/config-plugins');

const LAUNCH = '    let delegate = ReactNativeDelegate()\n';

// "kept" is the folder of services/files.js. expo-file-system cannot set this flag.
const EXCLUSION = `    var kept = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("kept", isDirectory: true)
    var keptValues = URLResourceValues()
    keptValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: kept, withIntermediateDirectories: true)
    try? kept.setResourceValues(keptValues)

`;

/** An Expo config plugin that keeps saved reads and photos out of iCloud, which could restore them to a signed-out phone. */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(EXCLUSION)) mod.modResults.contents = contents.replace(LAUNCH, EXCLUSION + LAUNCH);
    return mod;
  });
