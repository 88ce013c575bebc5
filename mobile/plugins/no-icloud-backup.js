const { withAppDelegate } = require('expo/config-plugins');

const END_OF_LAUNCH = '    return super.application(application, didFinishLaunchingWithOptions';

const EXCLUDE_DOCUMENTS = `    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    do { try documents.setResourceValues(noBackup) } catch { print(error) }

`;

/** A config plugin that keeps unsent photos, which are in the documents folder, out of iCloud. */
module.exports = (config) =>
  withAppDelegate(config, (project) => {
    const source = project.modResults.contents.replace(EXCLUDE_DOCUMENTS, '');
    if (!source.includes(END_OF_LAUNCH)) throw new Error("Expo's AppDelegate has changed shape.");
    project.modResults.contents = source.replace(END_OF_LAUNCH, EXCLUDE_DOCUMENTS + END_OF_LAUNCH);
    return project;
  });
